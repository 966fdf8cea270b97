import { getPhoto } from '../../../src/db/photoRepository';
import {
  findInitialPair,
  getComparison,
  listShortcuts,
  setManualTransform,
} from '../../../src/lib/compare/comparison';
import { buildCheckIn, buildMeasurements, buildShow } from '../../support/builders';
import { createTestServices } from '../../support/services';

let services;
let show;
let pastShow;

async function buildPhotoId(localDate, options) {
  const { photos } = await buildCheckIn(services, {
    show,
    localDate,
    poseIds: ['front'],
    ...options,
  });
  return photos[0].id;
}

beforeEach(async () => {
  services = await createTestServices();
  pastShow = await buildShow(services, {
    name: 'Harbor Open',
    prepStartDate: '2025-05-17',
    showDate: '2025-10-04',
  });
  show = await buildShow(services);
});

describe('findInitialPair', () => {
  test('returns the first and latest photo of the pose in the show', async () => {
    await buildPhotoId('2025-07-12', { show: pastShow });
    const latestId = await buildPhotoId('2027-01-01');
    const firstId = await buildPhotoId('2026-11-13');
    await buildPhotoId('2026-12-04');
    await buildPhotoId('2027-01-08', { poseIds: ['back'] });

    const pair = await findInitialPair(services, {
      showId: show.id,
      poseId: 'front',
      slotIndex: 0,
    });

    expect(pair).toEqual([firstId, latestId]);
  });

  test('uses another show when the show has one photo', async () => {
    const pastId = await buildPhotoId('2025-07-12', { show: pastShow });
    const latestId = await buildPhotoId('2027-01-01');

    expect(await findInitialPair(services, { showId: show.id })).toEqual([pastId, latestId]);
  });

  test('falls back to two different poses, earlier first', async () => {
    const earlierId = await buildPhotoId('2026-12-04');
    const laterId = await buildPhotoId('2027-01-01', { poseIds: ['back'] });

    expect(await findInitialPair(services, { showId: show.id })).toEqual([earlierId, laterId]);
  });

  test('returns null for a library of one photo', async () => {
    await buildPhotoId('2027-01-01');

    expect(await findInitialPair(services, { showId: show.id })).toBeNull();
  });
});

test('getComparison returns only the metrics that both dates have', async () => {
  const photoIds = [await buildPhotoId('2026-12-04'), await buildPhotoId('2027-01-01')];
  await buildMeasurements(services, { '2026-12-04': 62, '2027-01-01': 60.5 });
  await buildMeasurements(services, { '2027-01-01': 66 }, { metric: 'waist', unit: 'cm' });

  const { metrics } = await getComparison(services, photoIds);

  expect(metrics).toMatchObject([{ id: 'weight', measurements: [{ value: 62 }, { value: 60.5 }] }]);
});

describe('listShortcuts', () => {
  test('offers last week, the start of prep and the same weeks out in another show', async () => {
    await buildPhotoId('2025-07-05', { show: pastShow });
    const sameWeekId = await buildPhotoId('2025-07-13', { show: pastShow });
    const startId = await buildPhotoId('2026-11-13');
    const lastWeekId = await buildPhotoId('2026-12-31');

    expect(await listShortcuts(services, await buildPhotoId('2027-01-08'))).toEqual([
      { title: 'Last week', photoId: lastWeekId },
      { title: 'Start of prep', photoId: startId },
      { title: 'Same week · Harbor Open', photoId: sameWeekId },
    ]);
  });

  test('never offers the photo itself', async () => {
    expect(await listShortcuts(services, await buildPhotoId('2027-01-08'))).toEqual([]);
  });
});

describe('setManualTransform', () => {
  const transform = { scale: 1.1, rotate: 0.02, dx: 0.1, dy: 0 };
  let referencePhotoId;
  let movingPhotoId;

  async function readStoredTransform() {
    return (await getPhoto(services.database, movingPhotoId)).alignTransform;
  }

  beforeEach(async () => {
    referencePhotoId = await buildPhotoId('2026-12-04');
    movingPhotoId = await buildPhotoId('2027-01-01');
    await setManualTransform(services, { referencePhotoId, movingPhotoId, transform });
  });

  test('stores the transform with the id of its reference photo', async () => {
    expect(await readStoredTransform()).toEqual({ ...transform, referencePhotoId });
  });

  test('a reset of the swapped pair clears it', async () => {
    await setManualTransform(services, {
      referencePhotoId: movingPhotoId,
      movingPhotoId: referencePhotoId,
      transform: null,
    });

    expect(await readStoredTransform()).toBeNull();
  });

  test('a reset of another pair keeps it', async () => {
    const otherId = await buildPhotoId('2026-12-18');

    await setManualTransform(services, {
      referencePhotoId: otherId,
      movingPhotoId,
      transform: null,
    });

    expect(await readStoredTransform()).toMatchObject(transform);
  });
});
