const COACH_LINK_KEY = 'coachLink';

export const DEFAULT_COACH_LINK = {
  method: 'email',
  email: '',
  folderId: null,
  directoryName: null,
  isLocalStorage: false,
  folderState: 'disconnected',
  lastSyncAt: null,
  pendingCheckInIds: [],
  uploadedCheckInIds: [],
  emailedCheckInIds: [],
};

export async function readCoachLink({ keyValueStore }) {
  return { ...DEFAULT_COACH_LINK, ...(await keyValueStore.readValue(COACH_LINK_KEY)) };
}

export function writeCoachLink({ keyValueStore }, link) {
  return keyValueStore.writeValue(COACH_LINK_KEY, link);
}
