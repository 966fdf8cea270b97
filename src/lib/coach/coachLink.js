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

/** Rejects on a storage error, after which the stored queue may be readable again. */
export async function readCoachLink({ keyValueStore, logger }) {
  try {
    return { ...DEFAULT_COACH_LINK, ...(await keyValueStore.readValue(COACH_LINK_KEY)) };
  } catch (error) {
    if (error.name !== 'SyntaxError') {
      throw error;
    }
    // Invalid JSON never becomes readable, and must not keep the library closed.
    logger.logError(error);
    return DEFAULT_COACH_LINK;
  }
}

export function writeCoachLink({ keyValueStore }, link) {
  return keyValueStore.writeValue(COACH_LINK_KEY, link);
}

export async function clearCoachQueue(services) {
  const link = await readCoachLink(services);
  if (link.pendingCheckInIds.length > 0) {
    await writeCoachLink(services, { ...link, pendingCheckInIds: [] });
  }
}
