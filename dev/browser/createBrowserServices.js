import { readCoachLink } from '../../src/lib/coach/coachLink';
import { readSettings } from '../../src/lib/settings/settings';
import { createVideoPlayer } from '../../src/services/videoPlayer';
import { createViewCapture } from '../../src/services/viewCapture';
import { createFakeServices } from '../createFakeServices';
import { loadScenario, SCENARIOS } from '../sampleData/scenarios';
import { BrowserFiles } from './BrowserFiles';
import { BrowserImages } from './BrowserImages';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';
import { BrowserSamples } from './BrowserSamples';
import { BrowserSpeech } from './BrowserSpeech';
import { BrowserVideoEncoder } from './BrowserVideoEncoder';
import { createBrowserGraphics } from './graphics';
import { createBrowserPoseModels } from './poseModels';
import { createWebcam } from './webcam';

const TWELVE_MEGAPIXEL_SIZE = { width: 3024, height: 4032 };

async function prepareStorage(services, scenario) {
  if (!scenario) {
    await services.files.loadStoredFiles();
    services.billing.setPremium((await readSettings(services)).premium);
    if ((await readCoachLink(services)).directoryName) {
      await services.coachFolder.connect();
      await services.coachFolder.ensureFolder();
    }
    return;
  }
  await loadScenario(services, scenario);
  if (!scenario.isLarge) {
    await services.files.replaceStoredFiles();
  }
}

/** `parameters` are the page's URLSearchParams: scenario, camera=webcam and photos=12mp. */
export async function createBrowserServices(parameters) {
  const files = new BrowserFiles();
  const samples = new BrowserSamples(
    parameters.get('photos') === '12mp' ? TWELVE_MEGAPIXEL_SIZE : undefined,
  );
  const services = {
    ...createFakeServices({ files, samples }),
    graphics: createBrowserGraphics(),
    images: new BrowserImages({ files }),
    logger: { logError: (error) => console.warn(error) },
    photoPicker: new BrowserPhotoPicker({ files, samples }),
    poseModels: createBrowserPoseModels(),
    speech: new BrowserSpeech(),
    videoEncoder: new BrowserVideoEncoder({ files }),
    videoPlayer: createVideoPlayer(),
    viewCapture: createViewCapture(),
  };
  if (parameters.get('camera') === 'webcam') {
    services.camera = createWebcam({ files });
  }
  await prepareStorage(services, SCENARIOS[parameters.get('scenario')]);
  return services;
}
