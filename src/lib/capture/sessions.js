import {
  getCheckIn,
  getUnfinishedCheckIn,
  insertCheckIn,
  updateCheckIn,
} from '../../db/checkInRepository';
import { findKeeper } from '../../db/keeperQueries';
import { listCheckInPhotos } from '../../db/photoRepository';
import { getPlan } from '../../db/sessionPlanRepository';
import { DAY_MS, formatInstant, getLocalDate, getLocalTime } from '../../domain/dates';
import { getEnabledSlots } from '../../domain/sessionPlan';
import { removeCheckIn } from '../library/deletion';
import { assertFreeSpace } from '../library/storage';

/** Creates a check-in in progress for the enabled slots of the show's plan, and returns its id. */
export async function beginSession(services, showId) {
  const { clock, database, ids } = services;
  await assertFreeSpace(services);
  const plan = await getPlan(database, showId);
  const id = ids.createId();
  const nowMs = clock.getNow();
  await insertCheckIn(database, {
    id,
    showId,
    date: formatInstant(nowMs),
    localDate: getLocalDate(nowMs),
    localTime: getLocalTime(nowMs),
    status: 'inProgress',
    lastActivityAt: formatInstant(nowMs),
    slots: getEnabledSlots(plan).map(({ poseId, slotIndex, poseName }) => ({
      poseId,
      slotIndex,
      poseName,
    })),
  });
  return id;
}

/** Returns the plan options and slots of an unfinished check-in. Each slot has its `ghost` or null. */
export async function loadSession({ database }, checkInId) {
  const { showId, show, slots, nextOrderIndex } = await getCheckIn(database, checkInId);
  const ghosts = await Promise.all(
    slots.map(({ poseId, slotIndex }) => findKeeper(database, { showId, poseId, slotIndex })),
  );
  return {
    ...(await getPlan(database, showId)),
    checkInId,
    division: show.division,
    slots: slots.map((slot, index) => ({ ...slot, ghost: ghosts[index] })),
    orderIndex: nextOrderIndex,
  };
}

/** Returns the check-in in progress or abandoned, with its `photos`, or null. */
export async function getUnfinishedSession({ database }) {
  const checkIn = await getUnfinishedCheckIn(database);
  return checkIn && { ...checkIn, photos: await listCheckInPhotos(database, [checkIn.id]) };
}

/** Stores the position at which the session resumes. */
export function recordSessionProgress({ clock, database }, { checkInId, nextOrderIndex }) {
  const lastActivityAt = formatInstant(clock.getNow());
  return updateCheckIn(database, checkInId, { nextOrderIndex, lastActivityAt });
}

/** Leaves the session ready for review, or deletes it if it has no photo. Returns whether it is kept. */
export async function finishSession(services, { checkInId, slots }) {
  const photos = await listCheckInPhotos(services.database, [checkInId]);
  if (photos.length === 0) {
    await removeCheckIn(services, checkInId);
    return false;
  }
  // The review does not depend on this write.
  await recordSessionProgress(services, { checkInId, nextOrderIndex: slots.length }).catch(
    services.logger.logError,
  );
  return true;
}

/** Abandons a session after 24 h without activity, or deletes it if empty. Returns whether it did. */
export async function expireSession(services) {
  const { clock, database } = services;
  const checkIn = await getUnfinishedSession(services);
  if (
    checkIn?.status !== 'inProgress' ||
    clock.getNow() - Date.parse(checkIn.lastActivityAt) < DAY_MS
  ) {
    return false;
  }
  if (checkIn.photos.length === 0) {
    await removeCheckIn(services, checkIn.id);
  } else {
    await updateCheckIn(database, checkIn.id, { status: 'abandoned' });
  }
  return true;
}
