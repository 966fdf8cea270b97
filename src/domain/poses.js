import { SHORT_POSE_NAMES } from '../data/poses';

// A slot is one occurrence of a pose: { poseId, slotIndex, poseName }. Photos have the same fields.

export function getSlotKey({ poseId, slotIndex }) {
  return `${poseId}:${slotIndex}`;
}

export function isSameSlot(firstSlot, secondSlot) {
  return getSlotKey(firstSlot) === getSlotKey(secondSlot);
}

/** Returns "Side chest", or "Side chest 2" for a repeat. */
export function formatSlotName({ poseName, slotIndex }) {
  return slotIndex === 0 ? poseName : `${poseName} ${slotIndex + 1}`;
}

/** Returns a name that fits a photo tile. */
export function formatShortSlotName({ poseId, poseName, slotIndex }) {
  return formatSlotName({ poseName: SHORT_POSE_NAMES[poseId] ?? poseName, slotIndex });
}
