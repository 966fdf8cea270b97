import { listKeepers } from '../../../src/db/keeperQueries';
import { createTimelapse } from '../../../src/lib/timelapse/timelapse';

export const OUTPUT_DIRECTORY_URI = 'file:///cache/output';

/** Calls createTimelapse for every keeper, with each option off unless it is overridden. */
export async function exportTimelapse(services, options, task) {
  return createTimelapse(
    services,
    {
      photos: await listKeepers(services.database, { isOldestFirst: true }),
      frameSeconds: 0.5,
      isAligned: false,
      hasCutout: false,
      hasCaptions: false,
      settings: { units: 'metric', backdropId: 'white' },
      outputDirectoryUri: OUTPUT_DIRECTORY_URI,
      ...options,
    },
    {
      signal: new AbortController().signal,
      reportProgress: jest.fn(),
      onProgress: jest.fn(),
      confirmOriginal: jest.fn(),
      ...task,
    },
  );
}
