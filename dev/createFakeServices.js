import { FakeSpeech } from '../test/FakeSpeech';
import { FakeAppLock } from './FakeAppLock';
import { FakeArchive } from './FakeArchive';
import { FakeBackupPicker } from './FakeBackupPicker';
import { FakeBilling } from './FakeBilling';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeCloudBackup } from './FakeCloudBackup';
import { FakeCoachFolder } from './FakeCoachFolder';
import FakeDatePicker from './FakeDatePicker';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLogger } from './FakeLogger';
import { FakeMediaLibrary } from './FakeMediaLibrary';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeScreenPrivacy } from './FakeScreenPrivacy';
import { FakeSharing } from './FakeSharing';
import { FakeSqlite } from './FakeSqlite';
import { FakeSystem } from './FakeSystem';

/** Returns the fakes that the browser preview and Jest share. `samples` reads dev/samples. */
export function createFakeServices({ files, samples }) {
  const clock = new FakeClock();
  const network = new FakeNetwork();
  return {
    appLock: new FakeAppLock(),
    archive: new FakeArchive({ files }),
    backupPicker: new FakeBackupPicker({ files }),
    billing: new FakeBilling({ clock }),
    camera: new FakeCamera({ files, samples }),
    clock,
    cloudBackup: new FakeCloudBackup(),
    coachFolder: new FakeCoachFolder({ files, network }),
    datePicker: { Picker: FakeDatePicker, isInline: true },
    files,
    haptics: new FakeHaptics(),
    ids: { createId: () => crypto.randomUUID() },
    keepAwake: new FakeKeepAwake(),
    keyValueStore: new FakeKeyValueStore({ files }),
    logger: new FakeLogger(),
    mediaLibrary: new FakeMediaLibrary({ files }),
    network,
    photoPicker: new FakePhotoPicker({ files }),
    samples,
    screenPrivacy: new FakeScreenPrivacy(),
    sharing: new FakeSharing({ files }),
    speech: new FakeSpeech(),
    sqlite: new FakeSqlite({ files }),
    system: new FakeSystem(),
  };
}
