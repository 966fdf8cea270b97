import { listKeepers, listKeeperSlots } from '../../src/db/keeperQueries';
import { buildCheckIn, buildSession, buildShow } from '../support/builders';
import { createTestServices } from '../support/services';

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

test('the slots of all shows leave out the shots of an unsaved session', async () => {
  await buildCheckIn(services, { show, poseIds: ['front'] });
  await buildSession(services, { show, poseCount: 2, burstCount: 3 });

  const slots = await listKeeperSlots(services.database, { showId: null });

  expect(slots).toEqual([{ poseId: 'front', slotIndex: 0, poseName: 'Front', photoCount: 1 }]);
});

test('a repeated pose has a slot of its own', async () => {
  await buildCheckIn(services, { show, poseIds: ['side-chest', 'side-chest'] });

  const slots = await listKeeperSlots(services.database, { showId: show.id });

  expect(slots.map((slot) => slot.slotIndex)).toEqual([0, 1]);
});

test('a date range includes both of its ends', async () => {
  for (const localDate of ['2026-12-01', '2026-12-08', '2026-12-15', '2026-12-22']) {
    await buildCheckIn(services, { show, localDate, poseIds: ['front'] });
  }

  const keepers = await listKeepers(services.database, {
    fromDate: '2026-12-08',
    toDate: '2026-12-15',
  });

  expect(keepers.map((keeper) => keeper.localDate)).toEqual(['2026-12-15', '2026-12-08']);
});
