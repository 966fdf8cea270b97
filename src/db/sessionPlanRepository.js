import { listPoses } from './poseRepository';
import { insertRow } from './statements';

// plan.slots is stored as two JSON arrays of equal length: poseIds and slotOptions.

export async function getPlan(database, showId) {
  const row = await database.queryRow('SELECT * FROM sessionPlans WHERE showId = ?', [showId]);
  if (!row) {
    return null;
  }
  const { poseIds, slotOptions, ...plan } = row;
  const poses = await listPoses(database);
  const options = JSON.parse(slotOptions);
  const slots = JSON.parse(poseIds).map((poseId, index) => ({
    poseId,
    poseName: poses.find((pose) => pose.id === poseId).name,
    ...options[index],
  }));
  return { ...plan, slots, isFramingEnabled: Boolean(plan.isFramingEnabled) };
}

export async function replacePlan(transaction, { slots, ...plan }) {
  await transaction.runStatement('DELETE FROM sessionPlans WHERE showId = ?', [plan.showId]);
  await insertRow(transaction, 'sessionPlans', {
    ...plan,
    poseIds: slots.map((slot) => slot.poseId),
    slotOptions: slots.map(({ slotIndex, isEnabled }) => ({ slotIndex, isEnabled })),
  });
}
