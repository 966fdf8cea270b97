import { getDivision } from '../data/divisions';
import { isSameSlot } from './poses';

const POSITIONING_SECONDS = 15;
const POSE_TRANSITION_SECONDS = 8;

export function createDefaultSlots(divisionId) {
  const { poseIds, disabledPoseIds } = getDivision(divisionId);
  return poseIds.map((poseId) => ({
    poseId,
    slotIndex: 0,
    isEnabled: !disabledPoseIds.includes(poseId),
  }));
}

export function createDefaultPlan(showId, divisionId) {
  return {
    showId,
    slots: createDefaultSlots(divisionId),
    trigger: 'voice',
    countdownSec: 3,
    burstCount: 1,
    ghostOpacity: 0.35,
    cameraFacing: 'front',
    isFramingEnabled: true,
  };
}

/** Returns the slots of nextDivisionId, followed by those that the athlete added to the plan. */
export function changeSlotsDivision(slots, previousDivisionId, nextDivisionId) {
  const nextSlots = createDefaultSlots(nextDivisionId);
  const defaultSlots = [...createDefaultSlots(previousDivisionId), ...nextSlots];
  const addedSlots = slots.filter((slot) => !defaultSlots.some((other) => isSameSlot(slot, other)));
  return [...nextSlots, ...addedSlots];
}

export function getEnabledSlots(plan) {
  return plan.slots.filter((slot) => slot.isEnabled);
}

/** Inserts a pose at index, with the lowest slotIndex that the pose does not use yet. */
export function insertSlot(slots, { poseId, poseName }, index = slots.length) {
  const usedSlotIndexes = slots
    .filter((slot) => slot.poseId === poseId)
    .map((slot) => slot.slotIndex);
  let slotIndex = 0;
  while (usedSlotIndexes.includes(slotIndex)) {
    slotIndex += 1;
  }
  const newSlot = { poseId, poseName, slotIndex, isEnabled: true };
  return [...slots.slice(0, index), newSlot, ...slots.slice(index)];
}

export function removeSlot(slots, index) {
  return [...slots.slice(0, index), ...slots.slice(index + 1)];
}

export function moveSlot(slots, sourceIndex, targetIndex) {
  const movedSlots = removeSlot(slots, sourceIndex);
  movedSlots.splice(targetIndex, 0, slots[sourceIndex]);
  return movedSlots;
}

export function toggleSlot(slots, targetSlot) {
  return slots.map((slot) =>
    isSameSlot(slot, targetSlot) ? { ...slot, isEnabled: !slot.isEnabled } : slot,
  );
}

export function estimateSessionMinutes(plan) {
  const poseSeconds = POSE_TRANSITION_SECONDS + plan.countdownSec + plan.burstCount;
  const totalSeconds = POSITIONING_SECONDS + getEnabledSlots(plan).length * poseSeconds;
  return Math.max(1, Math.round(totalSeconds / 60));
}
