import { getCheckIn } from '../../db/checkInRepository';
import { formatFullDate } from '../../domain/dates';
import { formatReportTitle, formatSummary, getPhotoFileName } from '../../domain/sessionSummary';
import { joinDetails } from '../../domain/text';
import { splitIntoChunks } from '../../utils/arrays';
import { runInSharedDirectory } from '../library/temporaryFiles';
import { writeContactSheet } from './contactSheet';
import { loadSessionReport } from './sessionReport';

// Leaves room for the summary within a 15 MB e-mail.
const IMAGES_MAX_BYTES = 14.5e6;
const PHOTO_LONG_EDGES = [2400, 1800, 1350, 1000, 750];
const PHOTO_QUALITY = 0.85;
// Each encoding holds a full-size bitmap, which is 48 MB at 12 MP.
const PARALLEL_PHOTO_COUNT = 2;
const SHEET_PROGRESS_SHARE = 0.3;

/** Writes the photo, without metadata, at the largest size that fits maxBytes. */
async function writePhoto({ files, images }, { sourceUri, targetUri, maxBytes }) {
  for (const maxLongEdge of PHOTO_LONG_EDGES) {
    const { uri } = await images.encodeJpeg(sourceUri, { maxLongEdge, quality: PHOTO_QUALITY });
    await files.moveFile(uri, targetUri);
    if ((await files.getFileSize(targetUri)) <= maxBytes) {
      return;
    }
  }
  throw new Error(`Cannot reduce ${sourceUri} to maxBytes ${maxBytes}`);
}

/** Takes a list of writePhoto options. Awaits reportProgress(fraction) before each batch. */
async function writePhotos(services, photoOptions, reportProgress) {
  const batches = splitIntoChunks(photoOptions, PARALLEL_PHOTO_COUNT);
  for (const [index, batch] of batches.entries()) {
    await reportProgress(index / batches.length);
    const writes = batch.map((options) => writePhoto(services, options));
    // A write that outlived a rejection would recreate the directory after its cleanup.
    await Promise.allSettled(writes);
    await Promise.all(writes);
  }
}

/**
 * Writes the contact sheet, keepers and summary to directoryUri. Returns { uris, subject, message }.
 * An unreadable keeper is left out, named in the summary and counted in onMissingPhotos(photoCount).
 */
export async function writeSessionPackage(
  services,
  { checkInId, settings, directoryUri, reportProgress, onMissingPhotos },
) {
  const { database, files } = services;
  const checkIn = await getCheckIn(database, checkInId);
  if (checkIn?.status !== 'saved') {
    throw new Error(`Check-in ${checkInId} has status ${checkIn?.status}; expected saved`);
  }
  const report = await loadSessionReport(services, checkIn, settings);
  const photos = report.poses.filter((pose) => !pose.isMissing).map((pose) => pose.photo);
  if (photos.length < report.poses.length) {
    onMissingPhotos?.(report.poses.length - photos.length);
  }
  const contactSheetUri = `${directoryUri}/${report.filePrefix}_00-contact-sheet.jpg`;
  await writeContactSheet(services, {
    report,
    uri: contactSheetUri,
    reportProgress: (fraction) => reportProgress(fraction * SHEET_PROGRESS_SHARE),
  });

  const maxBytes = (IMAGES_MAX_BYTES - (await files.getFileSize(contactSheetUri))) / photos.length;
  const photoOptions = photos.map((photo) => ({
    sourceUri: files.getDocumentUri(photo.fileUri),
    targetUri: `${directoryUri}/${getPhotoFileName(report, photo)}`,
    maxBytes,
  }));
  await writePhotos(services, photoOptions, (fraction) =>
    reportProgress(SHEET_PROGRESS_SHARE + fraction * (1 - SHEET_PROGRESS_SHARE)),
  );
  const photoUris = photoOptions.map((options) => options.targetUri);

  const message = formatSummary(report);
  const summaryUri = `${directoryUri}/${report.filePrefix}_summary.txt`;
  await files.writeText(summaryUri, message);
  await reportProgress(1);
  const subject = joinDetails(formatReportTitle(report), formatFullDate(report.checkIn.localDate));
  return { uris: [contactSheetUri, ...photoUris, summaryUri], subject, message };
}

/** Opens the share sheet with the package. Resolves with 'shared', 'dismissed' or 'unknown'. */
export function shareSessionPackage(services, { email, ...options }) {
  return runInSharedDirectory(services, async (directoryUri) => {
    const sessionPackage = await writeSessionPackage(services, { ...options, directoryUri });
    return services.sharing.shareFiles({ ...sessionPackage, email });
  });
}
