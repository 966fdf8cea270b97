import {
  hasMotion,
  LUMA_GRID_SIZE,
  normalizeFrame,
  STILLNESS_DURATION_MS,
} from '../../domain/stillness';
import { waitForDuration } from '../../utils/async';
import { readLumaGrid } from '../graphics/luma';
import { detectFrameLandmarks } from '../vision/detectPose';
import { analyzeSample, SAMPLE_INTERVAL_MS } from './sampling';

// The landmark model loads only for a frame with a person, so the athlete must have stepped in.
const PRELOAD_DELAY_MS = 3000;

function sampleLuma(services, signal) {
  return analyzeSample(services, signal, async (uri) => {
    const sampledAtMs = services.clock.getNow();
    const frame = normalizeFrame(await readLumaGrid(services, uri, LUMA_GRID_SIZE));
    if (!frame) {
      throw new Error(`The sampled frame at ${uri} is one flat colour`);
    }
    return { frame, sampledAtMs };
  });
}

function detectPerson(services, signal) {
  return analyzeSample(services, signal, async (uri) => {
    try {
      return (await detectFrameLandmarks(services, uri)) !== null;
    } catch (error) {
      // Stillness works without the pose models, so their failure must not block the session.
      services.logger.logError(error);
      return true;
    }
  });
}

/** Runs one detection, so that the pose models load before the athlete holds a pose. Never rejects. */
export async function preloadPersonDetection(services, signal) {
  try {
    await waitForDuration(PRELOAD_DELAY_MS, signal);
    await detectPerson(services, signal);
  } catch (error) {
    if (!signal.aborted) {
      services.logger.logError(error);
    }
  }
}

/**
 * Resolves once a person has been still for STILLNESS_DURATION_MS. Rejects when sampling fails.
 * Awaits onPresenceChange(hasPerson) when the frame becomes empty or occupied again.
 */
export async function waitForStillness(services, { signal, onPresenceChange }) {
  // Comparing with the first frame of the still period, not the previous frame, detects slow drift.
  let reference = null;
  let isPersonConfirmed = false;
  let hadPerson = true;

  while (true) {
    const sample = await sampleLuma(services, signal);
    if (!reference || hasMotion(reference.frame, sample.frame)) {
      reference = sample;
      isPersonConfirmed = false;
    } else if (!isPersonConfirmed) {
      isPersonConfirmed = await detectPerson(services, signal);
      if (isPersonConfirmed !== hadPerson) {
        hadPerson = isPersonConfirmed;
        await onPresenceChange(isPersonConfirmed);
      }
    } else if (sample.sampledAtMs - reference.sampledAtMs >= STILLNESS_DURATION_MS) {
      return;
    }
    await waitForDuration(SAMPLE_INTERVAL_MS, signal);
  }
}
