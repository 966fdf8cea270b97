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

/** Rejects on a read error, which must not be mistaken for a first run. */
export async function readSettings({ keyValueStore }) {
  return { ...DEFAULT_SETTINGS, ...(await keyValueStore.readValue(SETTINGS_KEY)) };
}

export function writeSettings({ keyValueStore }, changes) {
  return keyValueStore.mergeValue(SETTINGS_KEY, changes);
}
