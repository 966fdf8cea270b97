import { runWithTimeout, throwIfAborted } from '../../utils/async';

const BASE_TIMEOUT_MS = 2500;
const TIMEOUT_PER_CHARACTER_MS = 100;

/** Speaks text and waits for its end. A speech failure is logged, since the text is on screen too. */
export async function speakPrompt({ logger, speech }, text, signal) {
  throwIfAborted(signal);
  try {
    // iOS reports neither completion nor an error for an utterance that it cannot play.
    await runWithTimeout(
      speech.speak(text),
      BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS,
      'speak',
    );
  } catch (error) {
    logger.logError(error);
    throwIfAborted(signal);
    await speech.stopSpeaking().catch(logger.logError);
  }
  throwIfAborted(signal);
}
