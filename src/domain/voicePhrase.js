export const DEFAULT_VOICE_PHRASE = 'go time';
export const VOICE_COMMANDS = ['retake', 'skip'];
export const EMPTY_WORD_HISTORY = { finalWords: [], interimWords: [] };

const PHRASE_WINDOW_MS = 3000;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’]/g;
// Thai, Japanese and Chinese have no spaces between words, so each character counts as a word.
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Splits text into lowercase words without accents or punctuation. */
export function splitWords(text) {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(UNSPACED_SCRIPT_PATTERN, ' $& ');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Returns whether transcript contains the whole words of phrase, consecutively. */
export function containsPhrase(transcript, phrase) {
  const phraseText = splitWords(phrase).join(' ');
  return phraseText !== '' && ` ${splitWords(transcript).join(' ')} `.includes(` ${phraseText} `);
}

/**
 * Adds a recognition result to the word history. An interim result repeats the whole utterance,
 * so a word that is unchanged keeps the time at which it was first heard.
 */
export function addRecognitionResult(history, { transcript, isFinal }, nowMs) {
  const words = splitWords(transcript).map((text, index) => {
    const previousWord = history.interimWords[index];
    return previousWord?.text === text ? previousWord : { text, heardAtMs: nowMs };
  });
  const finalWords = getRecentWords(history.finalWords, nowMs);
  if (isFinal) {
    return { finalWords: [...finalWords, ...words], interimWords: [] };
  }
  return { finalWords, interimWords: words };
}

function getRecentWords(words, nowMs) {
  return words.filter((word) => nowMs - word.heardAtMs <= PHRASE_WINDOW_MS);
}

/** Returns 'phrase', 'retake', 'skip' or null for the words heard within PHRASE_WINDOW_MS. */
export function findVoiceCommand(history, phrase, nowMs) {
  const transcript = getRecentWords([...history.finalWords, ...history.interimWords], nowMs)
    .map((word) => word.text)
    .join(' ');
  if (containsPhrase(transcript, phrase)) {
    return 'phrase';
  }
  return VOICE_COMMANDS.find((command) => containsPhrase(transcript, command)) ?? null;
}
