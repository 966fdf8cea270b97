import { FakeClock } from '../../../dev/FakeClock';
import { FakeLogger } from '../../../dev/FakeLogger';
import { testPhrase } from '../../../src/lib/capture/phraseTest';
import { waitForVoiceCommand } from '../../../src/lib/capture/voiceTrigger';
import { FakeSpeech } from '../../FakeSpeech';

let speech;
let services;
let options;

beforeEach(() => {
  jest.useFakeTimers();
  speech = new FakeSpeech();
  services = { clock: new FakeClock(), logger: new FakeLogger(), speech };
  options = { phrase: 'go time', signal: new AbortController().signal };
});

async function endRepeatedly(reason, { repeatCount, intervalMs = 2000 }) {
  for (let index = 0; index < repeatCount; index += 1) {
    await jest.advanceTimersByTimeAsync(intervalMs);
    speech.endRecognition(reason);
  }
  await jest.advanceTimersByTimeAsync(intervalMs);
}

describe('waitForVoiceCommand', () => {
  test.each(['ended', 'no-speech', 'speech-timeout'])('restarts after every %s', async (reason) => {
    const command = waitForVoiceCommand(services, options);
    await endRepeatedly(reason, { repeatCount: 6 });

    speech.emitTranscript('go time');

    expect(await command).toBe('phrase');
  });

  test.each(['busy', 'client', 'audio-capture', 'network'])(
    'retries %s 3 times',
    async (reason) => {
      const command = waitForVoiceCommand(services, options);
      await endRepeatedly(reason, { repeatCount: 3 });

      speech.emitTranscript('go time');

      expect(await command).toBe('phrase');
    },
  );

  test.each([
    ['busy', 4],
    ['not-allowed', 1],
    ['service-not-allowed', 1],
    ['language-not-supported', 1],
  ])('rejects on %s number %i', async (reason, repeatCount) => {
    const assertion = expect(waitForVoiceCommand(services, options)).rejects.toThrow(reason);

    await endRepeatedly(reason, { repeatCount });

    await assertion;
  });

  test('rejects when the recognizer ends as soon as it starts', async () => {
    const assertion = expect(waitForVoiceCommand(services, options)).rejects.toThrow('ended');

    await endRepeatedly('ended', { repeatCount: 20, intervalMs: 200 });

    await assertion;
  });
});

describe('testPhrase', () => {
  test.each([
    ['go time', 'heard'],
    ['show time', 'missed'],
  ])('reports "%s" as %s', async (transcript, expectedResult) => {
    const result = testPhrase(services, options);
    await jest.advanceTimersByTimeAsync(0);

    speech.emitTranscript(transcript);
    await jest.advanceTimersByTimeAsync(10000);

    expect(await result).toBe(expectedResult);
  });

  test('reports a refused microphone', async () => {
    speech.isPermissionGranted = false;

    expect(await testPhrase(services, options)).toBe('denied');
  });

  test('reports a phone without on-device recognition', async () => {
    speech.recognitionSupport = 'unavailable';

    expect(await testPhrase(services, options)).toBe('unavailable');
  });
});
