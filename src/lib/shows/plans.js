import { insertCustomPose, listPoses } from '../../db/poseRepository';
import { getPlan, replacePlan } from '../../db/sessionPlanRepository';
import { isSameName } from '../../domain/text';

export function updatePlan({ database }, { showId, changes }) {
  return database.runTransaction(async (transaction) => {
    await replacePlan(transaction, { ...(await getPlan(transaction, showId)), ...changes });
  });
}

/** Returns { id, name }. An existing pose of that name is reused, so its timeline continues. */
export function findOrCreatePose({ database, ids }, name) {
  return database.runTransaction(async (transaction) => {
    const poses = await listPoses(transaction);
    const existingPose = poses.find((pose) => isSameName(pose.name, name));
    if (existingPose) {
      return existingPose;
    }
    const pose = { id: ids.createId(), name };
    await insertCustomPose(transaction, pose);
    return pose;
  });
}
