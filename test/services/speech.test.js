import { getLocales } from 'expo-localization';
import * as ExpoSpeech from 'expo-speech';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSpeech } from '../../src/services/speech';

jest.mock('expo-camera', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort: jest.fn(),
    addListener: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    getSupportedLocales: jest.fn(),
    setCategoryIOS: jest.fn(),
    start: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
  },
}));

const listenersByEvent = new Map();
const getPlatformVersion = jest.spyOn(Platform, 'Version', 'get');

let speech;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  listenersByEvent.clear();
  getPlatformVersion.mockReturnValue(33);
  getLocales.mockReturnValue([{ languageTag: 'de-DE-u-mu-celsius' }]);
  ExpoSpeech.speak.mockImplementation((_text, { onDone }) => onDone());
  Recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  Recognizer.getSupportedLocales.mockResolvedValue({ locales: [], installedLocales: ['de-DE'] });
  Recognizer.addListener.mockImplementation((eventName, listener) => {
    listenersByEvent.set(eventName, listener);
    return { remove: () => listenersByEvent.delete(eventName) };
  });
  speech = createSpeech();
});

function emitEvent(eventName, event) {
  listenersByEvent.get(eventName)(event);
}

async function startListening() {
  const listener = { onResult: jest.fn(), onEnd: jest.fn() };
  const stopListening = speech.listen('los', listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, stopListening };
}

describe('listen', () => {
  const RESULT_EVENT = { results: [{ transcript: 'los' }], isFinal: false };

  test('starts continuous on-device recognition in the language of the phone', async () => {
    await startListening();

    expect(Recognizer.start.mock.lastCall[0]).toMatchObject({
      lang: 'de-DE',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: ['los', 'retake', 'skip'],
    });
  });

  test('keeps speech loud and on the speaker', async () => {
    await startListening();

    expect(Recognizer.start.mock.lastCall[0].iosCategory).toMatchObject({
      mode: 'default',
      categoryOptions: expect.arrayContaining(['defaultToSpeaker', 'mixWithOthers']),
    });
  });

  test('never starts the recognizer without on-device support', async () => {
    Recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

    const { onEnd } = await startListening();

    expect(Recognizer.start).not.toHaveBeenCalled();
    expect(onEnd).toHaveBeenCalledWith('service-not-allowed');
  });

  test('forwards a transcript', async () => {
    const { onResult } = await startListening();
    emitEvent('start');

    emitEvent('result', RESULT_EVENT);

    expect(onResult).toHaveBeenCalledWith({ transcript: 'los', isFinal: false });
  });

  test('forwards an error code', async () => {
    const { onEnd } = await startListening();

    emitEvent('error', { error: 'busy' });

    expect(onEnd).toHaveBeenCalledWith('busy');
  });

  test('ignores the late events of an aborted session', async () => {
    const { onResult, onEnd } = await startListening();

    emitEvent('result', RESULT_EVENT);
    emitEvent('error', { error: 'aborted' });
    emitEvent('end');

    expect(onResult).not.toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('ends when the recognizer does not start within 5 s', async () => {
    const { onEnd } = await startListening();

    jest.advanceTimersByTime(5000);

    expect(onEnd).toHaveBeenCalledWith('start-timeout');
  });

  test('has no timeout once the recognizer has started', async () => {
    const { onEnd } = await startListening();
    emitEvent('start');

    jest.advanceTimersByTime(60000);

    expect(onEnd).not.toHaveBeenCalled();
  });

  test('stopping aborts the recognizer and removes its listeners', async () => {
    const { stopListening } = await startListening();

    stopListening();

    expect(Recognizer.abort).toHaveBeenCalledTimes(1);
    expect(listenersByEvent.size).toBe(0);
  });

  test('stopping during the support check prevents the start', async () => {
    const stopListening = speech.listen('los', {});

    stopListening();
    await jest.advanceTimersByTimeAsync(0);

    expect(Recognizer.start).not.toHaveBeenCalled();
  });

  test('checks on-device support once per language', async () => {
    await startListening();
    await startListening();
    getLocales.mockReturnValue([{ languageTag: 'fr-FR' }]);
    await startListening();

    expect(Recognizer.supportsOnDeviceRecognition).toHaveBeenCalledTimes(2);
  });
});

describe('speak', () => {
  test('stops the current utterance first', async () => {
    await speech.speak(3);

    expect(ExpoSpeech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      ExpoSpeech.speak.mock.invocationCallOrder[0],
    );
  });

  test('does not queue a number behind a prompt that has not started', async () => {
    await Promise.all([speech.speak('Front.'), speech.speak(3)]);

    expect(ExpoSpeech.speak.mock.calls.map(([text]) => text)).toEqual(['3']);
  });

  test('passes a language that the platform parses', async () => {
    await speech.speak(3);

    expect(ExpoSpeech.speak.mock.lastCall[1].language).toBe(
      Platform.OS === 'android' ? 'en' : 'en-US',
    );
  });
});

if (Platform.OS === 'ios') {
  test('prepareOutput makes speech ignore the silent switch', async () => {
    await speech.prepareOutput();

    expect(Recognizer.setCategoryIOS.mock.lastCall[0].category).toBe('playback');
  });
} else {
  test('prepareOutput starts the speech engine', async () => {
    await speech.prepareOutput();

    expect(ExpoSpeech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
  });

  test('recognition is unavailable before API 33', async () => {
    getPlatformVersion.mockReturnValue(32);

    expect(await speech.getRecognitionSupport()).toBe('unavailable');
  });

  test('a supported language that is not installed is downloadable', async () => {
    Recognizer.getSupportedLocales.mockResolvedValue({ locales: ['de-DE'], installedLocales: [] });

    expect(await speech.getRecognitionSupport()).toBe('downloadable');
  });

  test('downloads the model for the language of the phone', async () => {
    await speech.downloadRecognitionModel();

    expect(Recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
  });
}
