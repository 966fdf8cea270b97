import { createFakeServices } from '../../dev/createFakeServices';
import { FakeFiles } from '../../dev/FakeFiles';
import { FakeVideoEncoder } from '../../dev/FakeVideoEncoder';
import { createLocalInstant } from '../../src/domain/dates';
import { openLibrary } from '../../src/lib/startup/openLibrary';
import { FakeImages } from './FakeImages';
import { NodeSamples } from './NodeSamples';
import { createNodeGraphics, createNodePoseModels } from './wasmServices';

/** The date on the clock of createTestServices. */
export const TODAY = '2027-01-08';

const samples = new NodeSamples();

/** Returns services with a new `database` connection, which sees everything committed so far. */
export async function reopenDatabase(services) {
  const { database } = await openLibrary(services);
  return { ...services, database };
}

/** Returns the services of an empty installation, with an open `database`. */
export function createTestServices() {
  const files = new FakeFiles();
  const services = {
    ...createFakeServices({ files, samples }),
    graphics: createNodeGraphics(),
    images: new FakeImages({ files }),
    poseModels: createNodePoseModels(),
    videoEncoder: new FakeVideoEncoder({ files }),
    videoPlayer: { Player: () => null },
    viewCapture: { captureJpeg: () => samples.readSample('male/front-1') },
  };
  services.clock.offsetMs = createLocalInstant(TODAY, '09:00').getTime() - Date.now();
  return reopenDatabase(services);
}

/** Returns the URIs of all photos, thumbnails and cutouts. */
export function listImageUris({ files }) {
  return files.listUris(files.documentDirectoryUri).filter((uri) => /\.(jpg|png)$/.test(uri));
}
