import { getCheckIn } from '../../db/checkInRepository';
import { throwIfAborted } from '../../utils/async';
import { writeSessionPackage } from '../export/sessionPackage';
import { runInTemporaryDirectory } from '../library/temporaryFiles';

/** Splits queued ids into { savedIds, deletedIds }. An id whose Save has not committed is in neither. */
export async function classifyQueuedIds({ database }, checkInIds) {
  const checkIns = await Promise.all(
    checkInIds.map((checkInId) => getCheckIn(database, checkInId)),
  );
  return {
    savedIds: checkInIds.filter((_, index) => checkIns[index]?.status === 'saved'),
    deletedIds: checkInIds.filter((_, index) => checkIns[index] === null),
  };
}

/**
 * Uploads the packages of checkInIds, recreating the folder at most once. Resolves with 'ok',
 * 'offline', 'broken' (the folder cannot be repaired) or 'failed' (a package cannot be built).
 * Awaits onRecreating(), onRecreated(folderId) and onUploaded(checkInId).
 */
export async function syncFolder(
  services,
  { checkInIds, settings, signal, onRecreating, onRecreated, onUploaded },
) {
  const { coachFolder, logger } = services;
  let hasRecreated = false;

  async function recoverFromStatus(status) {
    if (status === 'ok' || status === 'offline') {
      return status;
    }
    if (hasRecreated) {
      return 'broken';
    }
    hasRecreated = true;
    await onRecreating();
    const result = await coachFolder.ensureFolder();
    if (result.status === 'ok') {
      await onRecreated(result.folderId);
    }
    return recoverFromStatus(result.status);
  }

  async function uploadFiles(uris) {
    for (const uri of uris) {
      throwIfAborted(signal);
      const { status } = await coachFolder.upload({ uri });
      if (status !== 'ok') {
        const recoveredStatus = await recoverFromStatus(status);
        // The new folder lacks the files that were written before the failure.
        return recoveredStatus === 'ok' ? uploadFiles(uris) : recoveredStatus;
      }
    }
    return 'ok';
  }

  function uploadCheckIn(checkInId) {
    return runInTemporaryDirectory(services, async (directoryUri) => {
      const { uris } = await writeSessionPackage(services, {
        checkInId,
        settings,
        directoryUri,
        reportProgress: () => throwIfAborted(signal),
      });
      const status = await uploadFiles(uris);
      if (status === 'ok') {
        await onUploaded(checkInId);
      }
      return status;
    });
  }

  let folderStatus = await recoverFromStatus((await coachFolder.getStatus()).status);
  let hasFailed = false;
  for (const checkInId of checkInIds) {
    if (folderStatus !== 'ok') {
      break;
    }
    try {
      folderStatus = await uploadCheckIn(checkInId);
    } catch (error) {
      // One check-in that cannot be packaged must not hold up the others.
      throwIfAborted(signal);
      logger.logError(error);
      hasFailed = true;
    }
  }
  return folderStatus === 'ok' && hasFailed ? 'failed' : folderStatus;
}
