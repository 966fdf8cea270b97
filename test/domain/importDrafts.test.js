import { groupDrafts, parseCaptureTime } from '../../src/domain/importDrafts';

function buildDraft({ poseId, ...overrides } = {}) {
  return {
    localDate: '2024-05-04',
    localTime: '08:00:00',
    pose: poseId ? { poseId } : null,
    ...overrides,
  };
}

function listPoseIds(drafts, planPoseIds) {
  const planPoses = planPoseIds.map((poseId) => ({ poseId }));
  return groupDrafts(drafts, planPoses).flatMap((group) =>
    group.drafts.map((draft) => draft.pose.poseId),
  );
}

describe('parseCaptureTime', () => {
  test('splits the EXIF date and time', () => {
    expect(parseCaptureTime('2024-05-04T23:59:00', '2027-01-08')).toEqual({
      localDate: '2024-05-04',
      localTime: '23:59:00',
    });
  });

  test.each([null, '2027-01-09T08:00:00'])('returns no date for %s', (exifDate) => {
    expect(parseCaptureTime(exifDate, '2027-01-08').localDate).toBeNull();
  });
});

describe('groupDrafts', () => {
  function listGroupDates(localDates) {
    const drafts = localDates.map((localDate) => buildDraft({ localDate }));
    return groupDrafts(drafts, [{ poseId: 'front' }]).map((group) => group.localDate);
  }

  test('sorts a 2024 photo that was picked before a 2022 one after it', () => {
    expect(listGroupDates(['2024-01-02', '2022-12-30'])).toEqual(['2022-12-30', '2024-01-02']);
  });

  test('puts all undated photos in the first group', () => {
    expect(listGroupDates([null, '2022-12-30', null])).toEqual([null, '2022-12-30']);
  });

  test('orders the photos of a date by capture time', () => {
    const drafts = [
      buildDraft({ localTime: '08:00:30', poseId: 'back' }),
      buildDraft({ localTime: '08:00:10', poseId: 'vacuum' }),
    ];

    expect(listPoseIds(drafts, ['front'])).toEqual(['vacuum', 'back']);
  });

  test('repeats the plan when a date has more photos than poses', () => {
    const drafts = [buildDraft(), buildDraft(), buildDraft()];

    expect(listPoseIds(drafts, ['front', 'back'])).toEqual(['front', 'back', 'front']);
  });

  test('does not suggest a pose that is already assigned', () => {
    const drafts = [buildDraft(), buildDraft({ poseId: 'front' })];

    expect(listPoseIds(drafts, ['front', 'back'])).toEqual(['back', 'front']);
  });

  test('still suggests the repeat of an assigned pose', () => {
    const drafts = [buildDraft({ poseId: 'side-chest' }), buildDraft()];

    expect(listPoseIds(drafts, ['side-chest', 'side-chest', 'back'])).toEqual([
      'side-chest',
      'side-chest',
    ]);
  });
});
