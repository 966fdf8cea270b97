import { insertSampleCheckIn } from '../../dev/sampleData/sampleCheckIn';
import { beginSession, loadSession } from '../../src/lib/capture/sessions';
import { storeShots, takeBurst } from '../../src/lib/capture/shots';
import { logMeasurements } from '../../src/lib/numbers/measurements';
import { updatePlan } from '../../src/lib/shows/plans';
import { createShow } from '../../src/lib/shows/shows';

// Builders write through services.database. Call them before renderApp, which opens its own connection.

export { grantPremium } from '../../dev/sampleData/scenarios';

/** Creates an active Bikini show 12 weeks out. Its plan has spoken framing off. */
export async function buildShow(services, { plan, ...overrides } = {}) {
  const fields = {
    name: 'Spring Classic',
    division: 'bikini',
    showDate: '2027-04-02',
    prepStartDate: '2026-11-13',
    isActive: true,
    ...overrides,
  };
  const id = await createShow(services, fields);
  await updatePlan(services, { showId: id, changes: { isFramingEnabled: false, ...plan } });
  return { ...fields, id };
}

/** Creates a saved check-in. Takes { show, localDate, stage, poseIds, note }. */
export function buildCheckIn(services, options) {
  return insertSampleCheckIn(services, { localDate: '2027-01-01', ...options });
}

/** Creates a session in progress whose first poseCount poses are shot, and returns its id. */
export async function buildSession(services, { show, poseCount, burstCount = 1 }) {
  const checkInId = await beginSession(services, show.id);
  const { slots } = await loadSession(services, checkInId);
  for (const [orderIndex, slot] of slots.slice(0, poseCount).entries()) {
    const shots = await takeBurst(services, {
      burstCount,
      signal: new AbortController().signal,
      onShotStart() {},
    });
    await storeShots(services, {
      checkInId,
      slot,
      orderIndex,
      nextOrderIndex: orderIndex + 1,
      shots,
    });
  }
  return checkInId;
}

export async function buildMeasurements(
  services,
  valuesByDate,
  { metric = 'weight', unit = 'kg' } = {},
) {
  for (const [date, value] of Object.entries(valuesByDate)) {
    await logMeasurements(services, { date, measurementChanges: [{ metric, value, unit }] });
  }
}
