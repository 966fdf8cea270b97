export const SHOW_NAME_MAX_LENGTH = 60;
export const POSE_NAME_MAX_LENGTH = 30;
export const METRIC_NAME_MAX_LENGTH = 24;
export const NOTE_MAX_LENGTH = 2000;
export const VOICE_PHRASE_LENGTH = { min: 2, max: 30 };

export const PLAN_MAX_SLOT_COUNT = 40;
export const COUNTDOWN_SECONDS = { min: 3, max: 10 };
export const BURST_COUNT = { min: 2, max: 5, initial: 3 };
export const GHOST_OPACITY = { min: 0, max: 0.6, step: 0.05 };

export const FREE_SPACE_MARGIN_BYTES = 200e6;
export const THUMBNAIL_LONG_EDGE = 480;

export const FREE_CHECK_IN_COUNT = 4;
export const FREE_SHOW_COUNT = 1;
export const PREMIUM_OFFLINE_DAYS = 7;

export const TIMELAPSE_SIZE = { width: 1080, height: 1440 };
export const TIMELAPSE_FRAME_SECONDS = { min: 0.2, max: 2, step: 0.1, initial: 0.5 };
export const TIMELAPSE_MIN_FRAME_COUNT = 2;

export const IMPORT_MAX_PHOTO_COUNT = 200;
export const IMPORT_LONG_EDGE = 4096;

export const BACKUP_MAX_ENTRY_COUNT = 200000;
export const BACKUP_REMINDER_CHECK_IN_COUNT = 4;
