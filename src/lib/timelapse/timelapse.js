import { TIMELAPSE_MIN_FRAME_COUNT, TIMELAPSE_SIZE } from '../../constants/limits';
import { createFileSlug } from '../../domain/paths';
import { formatSlotName } from '../../domain/poses';
import { throwIfAborted } from '../../utils/async';
import { CodedError, runWithErrorCode } from '../../utils/CodedError';
import { assertFreeSpace } from '../library/storage';
import { runInTemporaryDirectory } from '../library/temporaryFiles';
import { formatFrameCaption, prepareFrame, writeFrame } from './frames';

// An upper bound for one frame's JPEG, cutout and video data.
const BYTES_PER_FRAME = 4e6;
const ENCODER_STALL_TIMEOUT_MS = 30000;
const COMPOSITION_PROGRESS_SHARE = 0.85;

async function writeFrames(services, options, { directoryUri, reportProgress, confirmOriginal }) {
  const { photos, hasCutout, hasCaptions, settings } = options;
  const frameUris = [];
  for (const [index, photo] of photos.entries()) {
    await reportProgress((COMPOSITION_PROGRESS_SHARE * index) / photos.length);
    const frame = await prepareFrame(services, {
      ...options,
      photo,
      referencePhoto: photos.at(-1),
    });
    const isCutoutMissing = hasCutout && !frame.cutoutPath;
    if (!isCutoutMissing || (await confirmOriginal(photo))) {
      const uri = `${directoryUri}/${index}.jpg`;
      const caption = hasCaptions ? formatFrameCaption(photo, settings.units) : null;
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
  signal.addEventListener('abort', () => controller.abort());
  let timerId;
  let latestFraction = -1;

  try {
    await new Promise((resolve, reject) => {
      function handleStall() {
        reject(new Error(`encodeVideo made no progress for ${ENCODER_STALL_TIMEOUT_MS} ms`));
        controller.abort();
      }

      function handleProgress(fraction) {
        if (fraction > latestFraction && !controller.signal.aborted) {
          latestFraction = fraction;
          clearTimeout(timerId);
          timerId = setTimeout(handleStall, ENCODER_STALL_TIMEOUT_MS);
          onProgress(COMPOSITION_PROGRESS_SHARE + fraction * (1 - COMPOSITION_PROGRESS_SHARE));
        }
      }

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
