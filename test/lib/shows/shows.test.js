import { getPlan } from '../../../src/db/sessionPlanRepository';
import { getActiveShow } from '../../../src/db/showRepository';
import { addDays } from '../../../src/domain/dates';
import { getEnabledSlots } from '../../../src/domain/sessionPlan';
import { getCheckInWithPhotos } from '../../../src/lib/library/checkIns';
import { removeShow } from '../../../src/lib/library/deletion';
import { findOrCreatePose } from '../../../src/lib/shows/plans';
import { activateShow, editShow, setShowArchived } from '../../../src/lib/shows/shows';
import { getShowSummary } from '../../../src/lib/shows/showSummary';
import { buildCheckIn, buildMeasurements, buildShow } from '../../support/builders';
import { createTestServices } from '../../support/services';

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

describe('with two newer, inactive shows', () => {
  beforeEach(async () => {
    await buildShow(services, { name: 'Regionals', isActive: false });
    await buildShow(services, { name: 'Nationals', isActive: false });
  });

  test('the first show stays active', async () => {
    expect(await getActiveShow(services.database)).toMatchObject({ name: 'Spring Classic' });
  });

  test('archiving the active show activates the newest one', async () => {
    await setShowArchived(services, { showId: show.id, archived: true });

    expect(await getActiveShow(services.database)).toMatchObject({ name: 'Nationals' });
  });

  test('deleting the active show activates the newest one', async () => {
    await removeShow(services, show.id);

    expect(await getActiveShow(services.database)).toMatchObject({ name: 'Nationals' });
  });
});

describe('with the only show archived', () => {
  beforeEach(() => setShowArchived(services, { showId: show.id, archived: true }));

  test('no show is active', async () => {
    expect(await getActiveShow(services.database)).toBeNull();
  });

  test('unarchiving activates it', async () => {
    await setShowArchived(services, { showId: show.id, archived: false });

    expect(await getActiveShow(services.database)).toMatchObject({ id: show.id });
  });

  test('activating unarchives it', async () => {
    await activateShow(services, show.id);

    expect(await getActiveShow(services.database)).toMatchObject({ archived: false });
  });
});

describe('editing', () => {
  test('a new division brings its poses', async () => {
    await editShow(services, { ...show, division: 'figure' });

    const slots = getEnabledSlots(await getPlan(services.database, show.id));
    expect(slots.map(({ poseId }) => poseId)).toEqual(['front', 'left-side', 'back', 'right-side']);
  });

  test('a new prep start renumbers the weeks of its check-ins', async () => {
    const { id } = await buildCheckIn(services, { show, localDate: '2027-01-01' });

    await editShow(services, { ...show, prepStartDate: '2026-12-25' });

    expect(await getCheckInWithPhotos(services, id)).toMatchObject({ weekNumber: 2 });
  });
});

test('a custom pose with the name of an existing pose is that pose', async () => {
  expect(await findOrCreatePose(services, 'side CHEST')).toMatchObject({ id: 'side-chest' });
});

describe('the summary', () => {
  test('previews four evenly spaced check-ins', async () => {
    for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
      await buildCheckIn(services, { show, localDate: addDays('2027-01-01', dayIndex) });
    }

    const { previewPhotos } = await getShowSummary(services, show);

    expect(previewPhotos.map(({ localDate }) => localDate)).toEqual([
      '2027-01-01',
      '2027-01-03',
      '2027-01-05',
      '2027-01-07',
    ]);
  });

  test('ignores weights outside the prep', async () => {
    await buildMeasurements(services, {
      '2026-11-12': 66,
      '2026-11-13': 65,
      '2027-04-02': 56,
      '2027-04-03': 58,
    });

    expect(await getShowSummary(services, show)).toMatchObject({
      firstWeight: { value: 65 },
      lastWeight: { value: 56 },
    });
  });
});
