import { randomUUID } from 'expo-crypto';
import { createAppLock } from './appLock';
import { createArchive } from './archive';
import { createBackupPicker } from './backupPicker';
import { createBilling } from './billing';
import { createCamera } from './camera';
import { createCloudBackup } from './cloudBackup';
import { createCoachFolder } from './coachFolder';
import { createDatePicker } from './datePicker';
import { createFiles } from './files';
import { createGraphics } from './graphics';
import { createHaptics } from './haptics';
import { createImages } from './images';
import { createKeepAwake } from './keepAwake';
import { createKeyValueStore } from './keyValueStore';
import { createMediaLibrary } from './mediaLibrary';
import { createNetwork } from './network';
import { createPhotoPicker } from './photoPicker';
import { createPoseModels } from './poseModels';
import { createScreenPrivacy } from './screenPrivacy';
import { createSharing } from './sharing';
import { createSpeech } from './speech';
import { createSqlite } from './sqlite';
import { createSystem } from './system';
import { createVideoEncoder } from './videoEncoder';
import { createVideoPlayer } from './videoPlayer';
import { createViewCapture } from './viewCapture';

export function createDeviceServices() {
  return {
    appLock: createAppLock(),
    archive: createArchive(),
    backupPicker: createBackupPicker(),
    billing: createBilling(),
    camera: createCamera(),
    clock: { getNow: () => Date.now() },
    cloudBackup: createCloudBackup(),
    coachFolder: createCoachFolder(),
    datePicker: createDatePicker(),
    files: createFiles(),
    graphics: createGraphics(),
    haptics: createHaptics(),
    ids: { createId: () => randomUUID() },
    images: createImages(),
    keepAwake: createKeepAwake(),
    keyValueStore: createKeyValueStore(),
    logger: { logError: (error) => console.warn(error) },
    mediaLibrary: createMediaLibrary(),
    network: createNetwork(),
    photoPicker: createPhotoPicker(),
    poseModels: createPoseModels(),
    screenPrivacy: createScreenPrivacy(),
    sharing: createSharing(),
    speech: createSpeech(),
    sqlite: createSqlite(),
    system: createSystem(),
    videoEncoder: createVideoEncoder(),
    videoPlayer: createVideoPlayer(),
    viewCapture: createViewCapture(),
  };
}
