import { TIMELAPSE_MIN_FRAME_COUNT, TIMELAPSE_SIZE } from '../../constants/limits';
import { IDENTITY_TRANSFORM } from '../../domain/alignment';
import { createFileSlug } from '../../domain/paths';
import { formatSlotName } from '../../domain/poses';
import { throwIfAborted } from '../../utils/async';
import { CodedError, runWithErrorCode } from '../../utils/CodedError';
import { assertFreeSpace } from '../library/storage';
import { runInTemporaryDirectory } from '../library/temporaryFiles';
import { findCutout, findLandmarks, formatFrameCaption, writeFrame } from './frames';
import { getFrameTransforms } from './frameTransforms';

// An upper bound for one frame's JPEG, cutout and video data.
const BYTES_PER_FRAME = 4e6;
const ENCODER_STALL_TIMEOUT_MS = 30000;
const PROGRESS_RANGES = { alignment: [0, 0.3], composition: [0.3, 0.9], encoding: [0.9, 1] };

function getTotalProgress(phase, fraction) {
  const [start, end] = PROGRESS_RANGES[phase];
  return start + fraction * (end - start);
}

// The zoom depends on every photo, so all landmarks are needed before the first frame.
async function loadTransforms(services, { photos, isAligned }, { reportProgress }) {
  if (!isAligned) {
    return photos.map(() => IDENTITY_TRANSFORM);
  }
  const detectedPhotos = [];
  for (const [index, photo] of photos.entries()) {
    await reportProgress(getTotalProgress('alignment', index / photos.length));
    detectedPhotos.push({ ...photo, landmarks: await findLandmarks(services, photo) });
  }
  return getFrameTransforms(detectedPhotos);
}

async function writeFrames(services, options, task) {
  const { photos, hasCutout, hasCaptions, settings } = options;
  const { directoryUri, signal, reportProgress, confirmOriginal } = task;
  const transforms = await loadTransforms(services, options, task);
  const frameUris = [];
  for (const [index, photo] of photos.entries()) {
    const onProgress = (fraction) =>
      reportProgress(getTotalProgress('composition', (index + fraction) / photos.length));
    await onProgress(0);
    const cutoutPath = hasCutout ? await findCutout(services, photo, { signal, onProgress }) : null;
    throwIfAborted(signal);
    const isCutoutMissing = hasCutout && !cutoutPath;
    if (!isCutoutMissing || (await confirmOriginal(photo))) {
      const uri = `${directoryUri}/${index}.jpg`;
      const caption = hasCaptions ? formatFrameCaption(photo, settings.units) : null;
      const frame = { photo, transform: transforms[index], cutoutPath };
      await writeFrame(services, frame, { backdropId: settings.backdropId, caption, uri });
      frameUris.push(uri);
    }
  }
  return frameUris;
}

/** Rejects and aborts the encoder when its progress has not advanced for ENCODER_STALL_TIMEOUT_MS. */
async function encodeWithStallTimeout({ videoEncoder }, video, { signal, onProgress }) {
  throwIfAborted(signal);
  const controller = new AbortController();
  let timerId;
  let latestFraction = -1;

  try {
    await new Promise((resolve, reject) => {
      // A stalled encoder may never settle, so this does not wait for its rejection.
      function abortEncoding(message) {
        reject(new Error(message));
        controller.abort();
      }

      function handleStall() {
        abortEncoding(`encodeVideo made no progress for ${ENCODER_STALL_TIMEOUT_MS} ms`);
      }

      function handleProgress(fraction) {
        if (fraction > latestFraction && !controller.signal.aborted) {
          latestFraction = fraction;
          clearTimeout(timerId);
          timerId = setTimeout(handleStall, ENCODER_STALL_TIMEOUT_MS);
          onProgress(getTotalProgress('encoding', fraction));
        }
      }

      signal.addEventListener('abort', () => abortEncoding('encodeVideo was aborted'));
      handleProgress(0);
      videoEncoder
        .encodeVideo(video, { signal: controller.signal, onProgress: handleProgress })
        .then(resolve, reject);
    });
  } finally {
    clearTimeout(timerId);
  }
}

/**
 * Writes an MP4 of options.photos, oldest first, to options.outputDirectoryUri and returns its URI.
 * When a cutout fails, task.confirmOriginal(photo) decides whether that photo appears with its room.
 * Throws a CodedError with code 'lowStorage', 'tooFewFrames' or 'encoder'.
 */
export async function createTimelapse(services, options, task) {
  const { photos, frameSeconds, outputDirectoryUri } = options;
  await assertFreeSpace(services, photos.length * BYTES_PER_FRAME);
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const frameUris = await writeFrames(services, options, { ...task, directoryUri });
    if (frameUris.length < TIMELAPSE_MIN_FRAME_COUNT) {
      throw new CodedError(
        'tooFewFrames',
        `Composed ${frameUris.length} frames; expected at least ${TIMELAPSE_MIN_FRAME_COUNT}`,
      );
    }
    const [firstPhoto] = photos;
    const outputUri = `${outputDirectoryUri}/${firstPhoto.localDate}_${createFileSlug(formatSlotName(firstPhoto), 'pose')}_timelapse.mp4`;
    const video = {
      frameUris,
      frameDurationMs: Math.round(frameSeconds * 1000),
      ...TIMELAPSE_SIZE,
      outputUri,
    };
    await services.files.createDirectory(outputDirectoryUri);
    await runWithErrorCode('encoder', () => encodeWithStallTimeout(services, video, task));
    return outputUri;
  });
}
