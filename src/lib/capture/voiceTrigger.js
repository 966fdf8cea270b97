import {
  addRecognitionResult,
  EMPTY_WORD_HISTORY,
  findVoiceCommand,
} from '../../domain/voicePhrase';
import { throwIfAborted, waitForDuration } from '../../utils/async';

const SILENCE_REASONS = ['ended', 'no-speech', 'speech-timeout'];
const PERMANENT_REASONS = ['not-allowed', 'service-not-allowed', 'language-not-supported'];
const MAX_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 400;
// A recognizer that reports silence sooner than this is not listening at all.
const MIN_LISTEN_DURATION_MS = 500;

/** Runs one recognition session with an empty history. Resolves with { command } or { endReason }. */
function listenOnce({ clock, speech }, phrase, signal) {
  return new Promise((resolve) => {
    let history = EMPTY_WORD_HISTORY;

    function finishListening(outcome) {
      signal.removeEventListener('abort', handleAbort);
      stopListening();
      resolve(outcome);
    }

    function handleAbort() {
      finishListening({ endReason: 'aborted' });
    }

    const stopListening = speech.listen(phrase, {
      onResult(result) {
        history = addRecognitionResult(history, result, clock.getNow());
        const command = findVoiceCommand(history, phrase, clock.getNow());
        if (command) {
          finishListening({ command });
        }
      },
      onEnd: (endReason) => finishListening({ endReason }),
    });
    signal.addEventListener('abort', handleAbort);
  });
}

/** Resolves with 'phrase', 'retake', 'skip' or 'interrupted'. Rejects when recognition fails. */
export async function waitForVoiceCommand(services, { phrase, signal }) {
  let failureCount = 0;
  while (true) {
    throwIfAborted(signal);
    const startedAtMs = services.clock.getNow();
    const { command, endReason } = await listenOnce(services, phrase, signal);
    throwIfAborted(signal);
    if (command || endReason === 'interrupted') {
      return command ?? endReason;
    }
    const hasListened = services.clock.getNow() - startedAtMs >= MIN_LISTEN_DURATION_MS;
    failureCount = hasListened && SILENCE_REASONS.includes(endReason) ? 0 : failureCount + 1;
    if (failureCount > MAX_RETRY_COUNT || PERMANENT_REASONS.includes(endReason)) {
      throw new Error(`Speech recognition failed with reason ${endReason}`);
    }
    await waitForDuration(failureCount * RETRY_DELAY_MS, signal);
  }
}
