import { DAY_MS } from '../../src/domain/dates';
import { readSettings } from '../../src/lib/settings/settings';
import { DEFAULT_FREE_BYTES } from '../FakeFiles';
import { createChoices, createToggle } from '../panel/controls';
import { createBillingSection, createCoachFolderSection } from '../panel/sharedSections';
import { createFileSection } from './fileControls';

const LOW_FREE_BYTES = 50e6;

function createAthleteSection(services) {
  const { camera, speech } = services;
  return {
    title: 'Athlete',
    controls: [
      {
        title: 'Say the phrase',
        onPress: async () => speech.emitTranscript((await readSettings(services)).voicePhrase),
      },
      { title: 'Say “retake”', onPress: () => speech.emitTranscript('retake') },
      { title: 'Say “skip”', onPress: () => speech.emitTranscript('skip') },
      ...createChoices(camera, 'scene', {
        still: 'Hold still',
        moving: 'Move',
        empty: 'Leave the room',
      }),
    ],
  };
}

function createPhoneSection({
  appLock,
  camera,
  clock,
  files,
  mediaLibrary,
  network,
  speech,
  system,
}) {
  function reopenApp() {
    system.setAppState('background');
    system.setAppState('active');
  }

  function advanceOneDay() {
    clock.offsetMs += DAY_MS;
    reopenApp();
  }

  return {
    title: 'Phone',
    controls: [
      createToggle('Refuse camera', camera, 'isPermissionGranted', [true, false]),
      createToggle('Refuse microphone', speech, 'isPermissionGranted', [true, false]),
      createToggle('Refuse Photos', mediaLibrary, 'isPermissionGranted', [true, false]),
      { title: 'Fail recognition', onPress: () => speech.endRecognition('service-not-allowed') },
      createToggle('Fail unlock', appLock, 'shouldSucceed', [true, false]),
      createToggle('Fail camera', camera, 'shouldFailPhotos'),
      createToggle('Fail sampling', camera, 'shouldFailSamples'),
      createToggle('Fill the disk', files, 'freeBytes', [DEFAULT_FREE_BYTES, LOW_FREE_BYTES]),
      {
        title: 'Airplane mode',
        isSelected: () => !network.isConnected,
        onPress: () => network.setOnline(!network.isConnected),
      },
      { title: 'Leave and return', onPress: reopenApp },
      { title: 'Skip a day', onPress: advanceOneDay },
    ],
  };
}

function createDataSection({ files }) {
  const isUsingWebcam = location.search.includes('camera=webcam');

  async function resetData() {
    await files.clearStoredFiles();
    location.assign('/');
  }

  return {
    title: 'Preview',
    controls: [
      { title: 'Load sample data', onPress: () => location.assign('/?scenario=career') },
      { title: 'Reset', onPress: resetData },
      {
        title: 'Use the webcam',
        isSelected: () => isUsingWebcam,
        onPress: () => location.assign(isUsingWebcam ? '/' : '/?camera=webcam'),
      },
    ],
  };
}

export function createBrowserSections(services) {
  return [
    createDataSection,
    createAthleteSection,
    createPhoneSection,
    createBillingSection,
    createCoachFolderSection,
    createFileSection,
  ].map((createSection) => createSection(services));
}
