import { Camera } from 'expo-camera';
import { getLocales } from 'expo-localization';
import * as ExpoSpeech from 'expo-speech';
import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { VOICE_COMMANDS } from '../domain/voicePhrase';
import { ensurePermission } from './permissions';

const ON_DEVICE_MIN_ANDROID_API = 33;
const START_TIMEOUT_MS = 5000;

// The default category follows the silent switch, and the recognizer's default mode is quiet.
const PLAYBACK_CATEGORY = {
  category: 'playback',
  categoryOptions: ['mixWithOthers'],
  mode: 'default',
};
const RECORDING_CATEGORY = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
  mode: 'default',
};

function getLanguageTag() {
  // Regional preferences append a -u- extension, which no recognizer lists.
  return getLocales()[0].languageTag.split('-u-')[0];
}

/** Returns 'available', 'downloadable' or 'unavailable' for on-device recognition. */
async function getRecognitionSupport() {
  if (!Recognizer.supportsOnDeviceRecognition()) {
    return 'unavailable';
  }
  if (Platform.OS === 'ios') {
    return 'available';
  }
  if (Platform.Version < ON_DEVICE_MIN_ANDROID_API) {
    return 'unavailable';
  }
  const { locales, installedLocales } = await Recognizer.getSupportedLocales({});
  if (installedLocales.includes(getLanguageTag())) {
    return 'available';
  }
  return locales.includes(getLanguageTag()) ? 'downloadable' : 'unavailable';
}

/**
 * Starts one recognition session and returns the function that stops it. Calls
 * onResult({ transcript, isFinal }), then onEnd with 'ended', 'start-timeout' or the library's
 * error code.
 */
function startListening(phrase, { onResult, onEnd }, isOnDevice) {
  const startTimerId = setTimeout(() => onEnd('start-timeout'), START_TIMEOUT_MS);
  let subscriptions = [];
  let isStopped = false;
  let hasStarted = false;

  async function startRecognizer() {
    // requiresOnDeviceRecognition alone falls back to a server where no local model exists.
    const isAllowed = await isOnDevice();
    if (isStopped) {
      return;
    }
    if (!isAllowed) {
      onEnd('service-not-allowed');
      return;
    }
    const listeners = {
      start() {
        hasStarted = true;
        clearTimeout(startTimerId);
      },
      // Until 'start', a result or an end belongs to the previous, aborted session.
      result: ({ results, isFinal }) =>
        hasStarted && onResult({ transcript: results[0]?.transcript ?? '', isFinal }),
      end: () => hasStarted && onEnd('ended'),
      error: ({ error }) => error !== 'aborted' && onEnd(error),
    };
    subscriptions = Object.entries(listeners).map(([eventName, listener]) =>
      Recognizer.addListener(eventName, listener),
    );
    Recognizer.start({
      lang: getLanguageTag(),
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: [phrase, ...VOICE_COMMANDS],
      iosCategory: RECORDING_CATEGORY,
    });
  }

  startRecognizer().catch((error) => isStopped || onEnd(error.message));

  return function stopListening() {
    isStopped = true;
    clearTimeout(startTimerId);
    if (subscriptions.length > 0) {
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
      Recognizer.abort();
    }
  };
}

export function createSpeech() {
  let onDeviceLanguageTag = null;
  let stopCount = 0;

  // The check binds a service on Android, during which the athlete's phrase would not be heard.
  async function isOnDevice() {
    const languageTag = getLanguageTag();
    if (onDeviceLanguageTag !== languageTag && (await getRecognitionSupport()) === 'available') {
      onDeviceLanguageTag = languageTag;
    }
    return onDeviceLanguageTag === languageTag;
  }

  /** Resolves with false when a later call has superseded this one. */
  async function stopSpeaking() {
    stopCount += 1;
    const expectedStopCount = stopCount;
    await ExpoSpeech.stop();
    return stopCount === expectedStopCount;
  }

  return {
    listen: (phrase, listener) => startListening(phrase, listener, isOnDevice),
    getRecognitionSupport,
    requestPermission: () =>
      ensurePermission(
        Camera.getMicrophonePermissionsAsync,
        Camera.requestMicrophonePermissionsAsync,
      ),
    stopSpeaking,

    async downloadRecognitionModel() {
      await Recognizer.androidTriggerOfflineModelDownload({ locale: getLanguageTag() });
    },

    async prepareOutput() {
      if (Platform.OS === 'ios') {
        Recognizer.setCategoryIOS(PLAYBACK_CATEGORY);
      } else {
        // Android starts its speech engine on first use.
        await ExpoSpeech.getAvailableVoicesAsync();
      }
    },

    /** Interrupts the current utterance, because expo-speech would queue text behind it. */
    async speak(text) {
      if (!(await stopSpeaking())) {
        return;
      }
      await new Promise((resolve, reject) => {
        ExpoSpeech.speak(String(text), {
          // Android passes language to Locale(String), which does not parse a region.
          language: Platform.OS === 'android' ? 'en' : 'en-US',
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      });
    },
  };
}
