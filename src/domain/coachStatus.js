import { object, string } from 'yup';
import { collapseWhitespace, formatCount } from './text';

export const ATHLETE_NAME_MAX_LENGTH = 60;

export const COACH_DETAILS_SCHEMA = object({
  athleteName: string().transform((text) => collapseWhitespace(text)),
  email: string()
    .trim()
    .matches(/^[^\s@,;]+@[^\s@,;]+\.[^\s@,;]+$/, {
      message: 'Enter an address like coach@example.com.',
      excludeEmptyString: true,
    }),
});

export function isFolderConnected({ method, folderState }) {
  return method === 'folder' && folderState !== 'disconnected';
}

/** Returns the { title, tone } badge of one check-in. "Shared" does not claim delivery. */
export function getCheckInStatus(link, checkInId) {
  if (link.pendingCheckInIds.includes(checkInId)) {
    return { title: 'Pending', tone: 'warning' };
  }
  if (link.uploadedCheckInIds.includes(checkInId)) {
    return { title: 'In folder', tone: 'success' };
  }
  return link.emailedCheckInIds.includes(checkInId)
    ? { title: 'Shared', tone: 'success' }
    : { title: 'Not sent', tone: 'secondary' };
}

function createOfflineNotice(message) {
  return {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'You’re offline',
    message,
    action: 'retry',
  };
}

/** Returns the banner for the queue, or null. `action` is 'reconnect', 'retry', 'send' or null. */
export function getQueueNotice({ link, isOnline, syncStatus }) {
  const pendingText = formatCount(link.pendingCheckInIds.length, 'check-in');
  const isFolder = link.method === 'folder';
  if (isFolder && link.folderState === 'broken') {
    return {
      icon: 'unlink-outline',
      tone: 'danger',
      title: 'Coach folder is out of reach',
      message: 'Check your cloud space, or pick it again.',
      action: 'reconnect',
    };
  }
  if (link.pendingCheckInIds.length === 0) {
    const isWaitingForSetup = isFolder && link.folderState === 'recreating' && !isOnline;
    return isWaitingForSetup
      ? createOfflineNotice('The folder will be set up when you reconnect.')
      : null;
  }
  if (isFolder && link.folderState === 'disconnected') {
    return {
      icon: 'folder-open-outline',
      tone: 'warning',
      title: 'No coach folder connected',
      message: `${pendingText} will go out once you pick one.`,
      action: 'reconnect',
    };
  }
  if (!isOnline) {
    return createOfflineNotice(
      `${pendingText} will ${isFolder ? 'go out' : 'be ready to send'} when you reconnect.`,
    );
  }
  if (!isFolder) {
    return {
      icon: 'mail-outline',
      tone: 'accent',
      title: 'Ready to send',
      message: `${pendingText} for your coach.`,
      action: 'send',
    };
  }
  if (syncStatus === 'offline') {
    return {
      ...createOfflineNotice(`${pendingText} will be tried again.`),
      title: 'Can’t reach your cloud',
    };
  }
  if (syncStatus === 'failed') {
    return {
      icon: 'alert-circle-outline',
      tone: 'warning',
      title: 'Couldn’t copy to the folder',
      message: `${pendingText} will be tried again. Check your free space.`,
      action: 'retry',
    };
  }
  return {
    icon: 'cloud-upload-outline',
    tone: 'accent',
    title: 'Sending to your coach',
    message: `${pendingText} on the way to the folder.`,
    action: null,
  };
}
