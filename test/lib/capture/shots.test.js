import { beginSession, getUnfinishedSession, loadSession } from '../../../src/lib/capture/sessions';
import { storeShots, takeBurst } from '../../../src/lib/capture/shots';
import { buildCheckIn, buildSession, buildShow } from '../../support/builders';
import { createTestServices, listImageUris } from '../../support/services';

const FRONT_SLOT = { poseId: 'front', slotIndex: 0, isEnabled: true };
const REPEATED_SLOT = { ...FRONT_SLOT, slotIndex: 1 };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function takeShots(options) {
  const { signal } = new AbortController();
  return takeBurst(services, { burstCount: 1, signal, onShotStart() {}, ...options });
}

describe('takeBurst', () => {
  test('keeps the earlier shots when the camera fails midway', async () => {
    const shots = await takeShots({
      burstCount: 5,
      onShotStart(shotNumber) {
        services.camera.shouldFailPhotos = shotNumber === 3;
      },
    });

    expect(shots).toHaveLength(2);
  });

  test('repeats a photo that still has the sampling size', async () => {
    jest
      .spyOn(services.camera, 'takePhoto')
      .mockResolvedValueOnce({ uri: 'file:///cache/small.jpg', width: 480, height: 640 });

    expect(await takeShots()).toMatchObject([{ width: 900, height: 1200 }]);
  });

  test('deletes its shots when it is aborted', async () => {
    const controller = new AbortController();

    const burst = takeShots({ signal: controller.signal, onShotStart: () => controller.abort() });

    await expect(burst).rejects.toThrow('aborted');
    expect(services.files.listUris(services.files.getCacheUri('Camera'))).toEqual([]);
  });
});

describe('a session with one stored shot', () => {
  let show;
  let checkInId;
  let originalUris;

  beforeEach(async () => {
    show = await buildShow(services, { plan: { slots: [FRONT_SLOT, REPEATED_SLOT] } });
    checkInId = await buildSession(services, { show, poseCount: 1 });
    originalUris = listImageUris(services);
  });

  function storeSlot(slot, shots) {
    return storeShots(services, {
      checkInId,
      slot,
      orderIndex: slot.slotIndex,
      nextOrderIndex: 2,
      shots,
    });
  }

  test('a retake replaces the earlier shot', async () => {
    await storeSlot(FRONT_SLOT, await takeShots());

    expect(listImageUris(services)).toHaveLength(1);
    expect(listImageUris(services)).not.toEqual(originalUris);
  });

  test('a retake that cannot be committed keeps the earlier shot', async () => {
    const shots = await takeShots();
    services.files.freeBytes = 0;

    await expect(storeSlot(FRONT_SLOT, shots)).rejects.toThrow('disk is full');

    expect(listImageUris(services)).toEqual(originalUris);
  });

  test('a repeated pose has its own keeper, the first shot of its burst', async () => {
    await storeSlot(REPEATED_SLOT, await takeShots({ burstCount: 2 }));

    expect((await getUnfinishedSession(services)).photos).toMatchObject([
      { slotIndex: 0, isKeeper: true },
      { slotIndex: 1, isKeeper: true },
      { slotIndex: 1, isKeeper: false },
    ]);
  });

  test('a repeated pose does not use the ghost of the first occurrence', async () => {
    const { photos } = await buildCheckIn(services, { show, poseIds: ['front'] });

    const { slots } = await loadSession(services, checkInId);

    expect(slots).toMatchObject([{ ghost: { id: photos[0].id } }, { ghost: null }]);
  });

  test('a photo of another show is not a ghost', async () => {
    await buildCheckIn(services, { show: await buildShow(services, { name: 'Nationals' }) });

    const { slots } = await loadSession(services, checkInId);

    expect(slots[0].ghost).toBeNull();
  });

  test('a second session cannot begin', async () => {
    await expect(beginSession(services, show.id)).rejects.toThrow('UNIQUE');
  });
});
