import { getPlan, replacePlan } from '../../db/sessionPlanRepository';
import {
  ensureActiveShow,
  getShow,
  insertShow,
  setActiveShow,
  updateShow,
} from '../../db/showRepository';
import { formatInstant } from '../../domain/dates';
import { changeSlotsDivision, createDefaultPlan } from '../../domain/sessionPlan';

/** Creates a show with its division's default plan, and returns its id. */
export function createShow(
  { clock, database, ids },
  { name, division, showDate, prepStartDate, isActive },
) {
  const id = ids.createId();
  const createdAt = formatInstant(clock.getNow());
  return database.runTransaction(async (transaction) => {
    await insertShow(transaction, { id, name, division, showDate, prepStartDate, createdAt });
    await replacePlan(transaction, createDefaultPlan(id, division));
    if (isActive) {
      await setActiveShow(transaction, id);
    }
    await ensureActiveShow(transaction);
    return id;
  });
}

export function editShow({ database }, { id, name, division, showDate, prepStartDate }) {
  return database.runTransaction(async (transaction) => {
    const previousShow = await getShow(transaction, id);
    await updateShow(transaction, id, { name, division, showDate, prepStartDate });
    if (division !== previousShow.division) {
      const plan = await getPlan(transaction, id);
      const slots = changeSlotsDivision(plan.slots, previousShow.division, division);
      await replacePlan(transaction, { ...plan, slots });
    }
  });
}

export function activateShow({ database }, showId) {
  return database.runTransaction((transaction) => setActiveShow(transaction, showId));
}

export function setShowArchived({ database }, { showId, archived }) {
  return database.runTransaction(async (transaction) => {
    await updateShow(transaction, showId, { archived, isActive: false });
    await ensureActiveShow(transaction);
  });
}
