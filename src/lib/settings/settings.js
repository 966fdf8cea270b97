import { DEFAULT_BACKDROP_ID } from '../../constants/backdrops';
import { DEFAULT_VOICE_PHRASE } from '../../domain/voicePhrase';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS = {
  hasCompletedFirstRun: false,
  units: 'metric',
  voicePhrase: DEFAULT_VOICE_PHRASE,
  appearance: 'system',
  athleteName: '',
  backdropId: DEFAULT_BACKDROP_ID,
  premium: false,
  premiumCheckedAt: null,
  latestObservedAt: null,
  freeCheckInsUsed: 0,
  lastBackupAt: null,
  lastBackupBytes: null,
  isAppLockEnabled: false,
  isSwitcherCoverEnabled: true,
};

// Invalid JSON never becomes readable, and must not keep the library closed or leave it unlocked.
const RECOVERY_SETTINGS = {
  ...DEFAULT_SETTINGS,
  hasCompletedFirstRun: true,
  isAppLockEnabled: true,
};

/** Rejects on a read error, which must not be mistaken for a first run. */
export async function readSettings({ keyValueStore, logger }) {
  try {
    return { ...DEFAULT_SETTINGS, ...(await keyValueStore.readValue(SETTINGS_KEY)) };
  } catch (error) {
    if (error.name !== 'SyntaxError') {
      throw error;
    }
    logger.logError(error);
    return RECOVERY_SETTINGS;
  }
}

export async function writeSettings(services, changes) {
  const { keyValueStore } = services;
  if ((await readSettings(services)) === RECOVERY_SETTINGS) {
    // Nothing can be merged into invalid JSON.
    await keyValueStore.writeValue(SETTINGS_KEY, { ...RECOVERY_SETTINGS, ...changes });
  } else {
    await keyValueStore.mergeValue(SETTINGS_KEY, changes);
  }
}
