import {
  addRecognitionResult,
  containsPhrase,
  EMPTY_WORD_HISTORY,
  findVoiceCommand,
} from '../../src/domain/voicePhrase';

describe('containsPhrase', () => {
  test.each([
    ['OK, GO TIME!', 'go time'],
    ['go-time', ' Go  time '],
    ['alla vamos', 'Allá vamos'],
    ['lets go', 'Let’s go'],
    ['ну давай', 'Давай'],
    ['はいチーズです', 'チーズ'],
  ])('"%s" contains "%s"', (transcript, phrase) => {
    expect(containsPhrase(transcript, phrase)).toBe(true);
  });

  test.each([
    ['cargo time', 'go time'],
    ['go timer', 'go time'],
    ['time go', 'go time'],
    ['go on time', 'go time'],
    ['', '!!'],
  ])('"%s" does not contain "%s"', (transcript, phrase) => {
    expect(containsPhrase(transcript, phrase)).toBe(false);
  });
});

describe('findVoiceCommand', () => {
  function findCommand(transcriptsByTimeMs, { isFinal }) {
    let history = EMPTY_WORD_HISTORY;
    let nowMs;
    for (const [timeMs, transcript] of Object.entries(transcriptsByTimeMs)) {
      nowMs = Number(timeMs);
      history = addRecognitionResult(history, { transcript, isFinal }, nowMs);
    }
    return findVoiceCommand(history, 'go time', nowMs);
  }

  test('joins final results that are 3 s apart', () => {
    expect(findCommand({ 0: 'go', 3000: 'time' }, { isFinal: true })).toBe('phrase');
  });

  test('drops a word that is older than 3 s', () => {
    expect(findCommand({ 0: 'go', 3001: 'time' }, { isFinal: true })).toBeNull();
  });

  test('an interim result does not renew the words that it repeats', () => {
    expect(findCommand({ 0: 'go', 3001: 'go time' }, { isFinal: false })).toBeNull();
  });

  test('matches a word that a later interim result corrects', () => {
    expect(findCommand({ 0: 'no time', 500: 'go time' }, { isFinal: false })).toBe('phrase');
  });

  test.each(['retake', 'skip'])('recognizes the command "%s"', (command) => {
    expect(findCommand({ 0: `${command} that` }, { isFinal: false })).toBe(command);
  });
});
