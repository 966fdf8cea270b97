import { waitForDuration } from '../../utils/async';
import { waitForVoiceCommand } from './voiceTrigger';

const TEST_TIMEOUT_MS = 10000;

/**
 * Listens as Capture does, and resolves with 'heard', 'missed', 'denied' or 'unavailable'.
 * The caller aborts signal afterwards, which stops the recognizer after a timeout.
 */
export async function testPhrase(services, { phrase, signal }) {
  try {
    if (!(await services.speech.requestPermission())) {
      return 'denied';
    }
    const command = await Promise.race([
      waitForVoiceCommand(services, { phrase, signal }),
      waitForDuration(TEST_TIMEOUT_MS, signal),
    ]);
    return command === 'phrase' ? 'heard' : 'missed';
  } catch (error) {
    if (!signal.aborted) {
      services.logger.logError(error);
    }
    return 'unavailable';
  }
}
