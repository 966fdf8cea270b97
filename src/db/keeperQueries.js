import {
  CHECK_IN_CONTEXT_COLUMNS,
  CHECK_IN_CONTEXT_JOINS,
  parseCheckInContext,
} from './checkInRepository';
import { parsePhoto, PHOTO_COLUMNS, POSE_JOIN } from './photoRepository';
import { createFilter } from './statements';

// A keeper is a photo of a saved check-in, with that check-in's date, localDate, show and weight.

// CROSS JOIN fixes the loop order, so a page reads the check-in date index and stops at its LIMIT.
const KEEPER_TABLES = 'checkIns CROSS JOIN photos ON photos.checkInId = checkIns.id';

const KEEPER_COLUMNS = `${PHOTO_COLUMNS}, checkIns.showId, checkIns.date, localDate, ${CHECK_IN_CONTEXT_COLUMNS}`;

function parseKeeper(row) {
  return parseCheckInContext(parsePhoto(row));
}

function createKeeperFilter({ showId, checkInId, poseId, slotIndex, fromDate, toDate, before }) {
  return createFilter({
    'status = ?': 'saved',
    'isKeeper = ?': true,
    'checkIns.showId = ?': showId,
    'checkIns.id = ?': checkInId,
    'poseId = ?': poseId,
    'slotIndex = ?': slotIndex,
    'localDate >= ?': fromDate,
    'localDate <= ?': toDate,
    'checkIns.date < ?': before,
  });
}

/**
 * Returns keepers, latest check-in first. Every option is optional. fromDate and toDate are
 * inclusive dates; before is an exclusive instant.
 */
export async function listKeepers(
  database,
  { isOldestFirst = false, limit = -1, offset = 0, ...criteria },
) {
  const filter = createKeeperFilter(criteria);
  const direction = isOldestFirst ? 'ASC' : 'DESC';
  const rows = await database.queryRows(
    `SELECT ${KEEPER_COLUMNS} FROM ${KEEPER_TABLES} ${POSE_JOIN} ${CHECK_IN_CONTEXT_JOINS}
     WHERE ${filter.sql}
     ORDER BY localDate ${direction}, checkIns.date ${direction}, checkIns.id ${direction}, orderIndex
     LIMIT ? OFFSET ?`,
    [...filter.parameters, limit, offset],
  );
  return rows.map(parseKeeper);
}

/** Returns the first result of listKeepers, or null. */
export async function findKeeper(database, options) {
  const [keeper = null] = await listKeepers(database, { ...options, limit: 1 });
  return keeper;
}

export async function getKeeper(database, photoId) {
  const row = await database.queryRow(
    `SELECT ${KEEPER_COLUMNS}
     FROM photos JOIN checkIns ON checkIns.id = checkInId ${POSE_JOIN} ${CHECK_IN_CONTEXT_JOINS}
     WHERE photos.id = ?`,
    [photoId],
  );
  return row && parseKeeper(row);
}

// A saved check-in holds only keepers. Counting the pose index and subtracting the few unsaved
// shots is ten times faster than joining every photo to its check-in.
function listSlotsOfAllShows(database) {
  return database.queryRows(
    `SELECT poseId, slotIndex, name AS poseName, SUM(rowCount) AS photoCount
     FROM (
       SELECT poseId, slotIndex, COUNT(*) AS rowCount FROM photos GROUP BY poseId, slotIndex
       UNION ALL
       SELECT poseId, slotIndex, -1 FROM ${KEEPER_TABLES} WHERE status IN ('inProgress', 'abandoned')
     )
     JOIN poseTemplates ON poseTemplates.id = poseId
     GROUP BY poseId, slotIndex HAVING photoCount > 0 ORDER BY "order", slotIndex`,
  );
}

/** Returns { poseId, slotIndex, poseName, photoCount } for each slot that has a keeper. */
export function listKeeperSlots(database, { showId }) {
  if (!showId) {
    return listSlotsOfAllShows(database);
  }
  const filter = createKeeperFilter({ showId });
  return database.queryRows(
    `SELECT poseId, slotIndex, poseTemplates.name AS poseName, COUNT(*) AS photoCount
     FROM ${KEEPER_TABLES} ${POSE_JOIN} WHERE ${filter.sql}
     GROUP BY poseId, slotIndex ORDER BY poseTemplates."order", slotIndex`,
    filter.parameters,
  );
}
