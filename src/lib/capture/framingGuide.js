import { getFramingInstruction } from '../../domain/framing';
import { waitForDuration } from '../../utils/async';
import { loadLandmarks } from '../library/landmarks';
import { detectFrameLandmarks } from '../vision/detectPose';
import { analyzeSample, SAMPLE_INTERVAL_MS } from './sampling';

const REPEAT_INTERVAL_MS = 4000;

/** Awaits onInstruction(id) for one instruction at a time, and resolves after 'good'. */
export async function guideIntoFrame(services, { ghost, signal, onInstruction }) {
  // When the ghost's file is unreadable, the athlete is guided to the centre.
  const ghostLandmarks =
    ghost && (await loadLandmarks(services, ghost).catch(services.logger.logError));
  let previousInstruction = null;
  let announcement = null;

  while (announcement?.instruction !== 'good') {
    const landmarks = await analyzeSample(services, signal, (uri) =>
      detectFrameLandmarks(services, uri),
    );
    const instruction = getFramingInstruction(landmarks, ghostLandmarks);
    // Two equal results in a row filter out the positions that the athlete only walks through.
    const isStable = instruction === previousInstruction;
    const isDue =
      instruction !== announcement?.instruction ||
      services.clock.getNow() >= announcement.repeatAtMs;
    if (isStable && isDue) {
      announcement = { instruction, repeatAtMs: services.clock.getNow() + REPEAT_INTERVAL_MS };
      await onInstruction(instruction);
    } else {
      await waitForDuration(SAMPLE_INTERVAL_MS, signal);
    }
    previousInstruction = instruction;
  }
}
