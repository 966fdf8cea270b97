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

function needsRecreation(status) {
  return status === 'notFound' || status === 'accessRevoked';
}

/** Resolves with the status of the first upload that fails, or with 'ok'. */
function uploadCheckIn(services, checkInId, { settings, signal, onUploaded }) {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const { uris } = await writeSessionPackage(services, {
      checkInId,
      settings,
      directoryUri,
      reportProgress: () => throwIfAborted(signal),
    });
    for (const uri of uris) {
      throwIfAborted(signal);
      const { status } = await services.coachFolder.upload({ uri });
      if (status !== 'ok') {
        return status;
      }
    }
    await onUploaded(checkInId);
    return 'ok';
  });
}

async function uploadCheckIns(services, options) {
  let hasFailed = false;
  for (const checkInId of options.checkInIds) {
    try {
      const status = await uploadCheckIn(services, checkInId, options);
      if (status !== 'ok') {
        return status;
      }
    } catch (error) {
      // One check-in that cannot be packaged must not hold up the others.
      throwIfAborted(options.signal);
      services.logger.logError(error);
      hasFailed = true;
    }
  }
  return hasFailed ? 'failed' : 'ok';
}

async function recreateAndUpload(services, options, failureStatus) {
  await options.onRecreating();
  const { status, folderId } = await services.coachFolder.ensureFolder();
  if (status !== 'ok') {
    return status;
  }
  await options.onRecreated({ folderId, wasMissing: failureStatus === 'notFound' });
  // The new folder also lacks the check-ins that this run uploaded before the failure.
  return uploadCheckIns(services, options);
}

/**
 * Uploads the packages of options.checkInIds, recreating the folder at most once. Resolves with 'ok',
 * 'offline', 'broken' (the folder cannot be repaired) or 'failed' (a package cannot be built).
 * The other options are settings, signal, and the awaited callbacks onRecreating(),
 * onRecreated({ folderId, wasMissing }) and onUploaded(checkInId).
 */
export async function syncFolder(services, options) {
  let { status } = await services.coachFolder.getStatus();
  if (status === 'ok') {
    status = await uploadCheckIns(services, options);
  }
  if (needsRecreation(status)) {
    status = await recreateAndUpload(services, options, status);
  }
  return needsRecreation(status) ? 'broken' : status;
}
