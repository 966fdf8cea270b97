import { CodedError } from '../utils/CodedError';

// Index n migrates user_version n to n + 1. A released migration is never edited.
const MIGRATIONS = [
  `
  CREATE TABLE shows (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    division TEXT NOT NULL,
    showDate TEXT,
    prepStartDate TEXT NOT NULL,
    isActive INTEGER NOT NULL DEFAULT 0,
    archived INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL
  );
  CREATE UNIQUE INDEX showsActive ON shows (isActive) WHERE isActive = 1;

  CREATE TABLE poseTemplates (
    id TEXT PRIMARY KEY,
    division TEXT,
    name TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    isCustom INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO poseTemplates (id, name, "order") VALUES
    ('front', 'Front', 0),
    ('left-side', 'Left side', 1),
    ('back', 'Back', 2),
    ('right-side', 'Right side', 3),
    ('front-double-biceps', 'Front double biceps', 4),
    ('front-lat-spread', 'Front lat spread', 5),
    ('side-chest', 'Side chest', 6),
    ('back-double-biceps', 'Back double biceps', 7),
    ('back-lat-spread', 'Back lat spread', 8),
    ('side-triceps', 'Side triceps', 9),
    ('abdominals-and-thighs', 'Abdominals and thighs', 10),
    ('most-muscular', 'Most muscular', 11),
    ('favorite-classic', 'Favorite classic', 12),
    ('vacuum', 'Vacuum', 13);

  CREATE TABLE sessionPlans (
    showId TEXT PRIMARY KEY REFERENCES shows (id) ON DELETE CASCADE,
    poseIds TEXT NOT NULL,
    slotOptions TEXT NOT NULL,
    "trigger" TEXT NOT NULL CHECK ("trigger" IN ('voice', 'stillness', 'timer')),
    countdownSec INTEGER NOT NULL,
    burstCount INTEGER NOT NULL,
    ghostOpacity REAL NOT NULL,
    cameraFacing TEXT NOT NULL CHECK (cameraFacing IN ('front', 'back')),
    isFramingEnabled INTEGER NOT NULL
  );

  CREATE TABLE checkIns (
    id TEXT PRIMARY KEY,
    showId TEXT NOT NULL REFERENCES shows (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    note TEXT,
    status TEXT NOT NULL CHECK (status IN ('inProgress', 'saved', 'abandoned')),
    savedAt TEXT,
    lastActivityAt TEXT,
    slots TEXT,
    nextOrderIndex INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX checkInsByDate ON checkIns (status, localDate, date, id);
  CREATE INDEX checkInsByShow ON checkIns (showId, status, localDate, date, id);
  CREATE UNIQUE INDEX checkInsInProgress ON checkIns (status) WHERE status = 'inProgress';

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    checkInId TEXT NOT NULL REFERENCES checkIns (id) ON DELETE CASCADE,
    poseId TEXT NOT NULL REFERENCES poseTemplates (id),
    slotIndex INTEGER NOT NULL,
    orderIndex INTEGER NOT NULL,
    fileUri TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    isKeeper INTEGER NOT NULL,
    burstIndex INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('camera', 'import')),
    thumbnailUri TEXT,
    cutoutUri TEXT,
    alignTransform TEXT,
    landmarks TEXT
  );
  CREATE INDEX photosByCheckIn ON photos (checkInId, poseId, slotIndex);
  CREATE INDEX photosByPose ON photos (poseId, slotIndex);
  CREATE INDEX photosWithoutThumbnail ON photos (thumbnailUri) WHERE thumbnailUri IS NULL;

  CREATE TABLE customMetrics (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('length', 'mass', 'percent'))
  );

  CREATE TABLE measurements (
    id TEXT PRIMARY KEY,
    showId TEXT REFERENCES shows (id) ON DELETE SET NULL,
    date TEXT NOT NULL,
    metric TEXT NOT NULL,
    value REAL NOT NULL,
    unit TEXT NOT NULL CHECK (unit IN ('kg', 'lb', 'cm', 'in', '%')),
    UNIQUE (metric, date)
  );
  CREATE INDEX measurementsByDate ON measurements (date);

  CREATE TABLE fileDeletions (path TEXT PRIMARY KEY);
  `,
];

export const DATABASE_VERSION = MIGRATIONS.length;

/** Throws a CodedError with code 'newerVersion', before any write, for a newer database. */
export async function migrateDatabase(database) {
  const { user_version: storedVersion } = await database.queryRow('PRAGMA user_version');
  if (storedVersion > DATABASE_VERSION) {
    throw new CodedError(
      'newerVersion',
      `Unsupported database user_version ${storedVersion}; expected at most ${DATABASE_VERSION}`,
    );
  }
  for (let version = storedVersion; version < DATABASE_VERSION; version += 1) {
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(MIGRATIONS[version]);
      await transaction.runScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
