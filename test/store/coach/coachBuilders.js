import { DEFAULT_COACH_LINK, writeCoachLink } from '../../../src/lib/coach/coachLink';

const PACKAGE_SUFFIXES = ['00-contact-sheet.jpg', '01-front.jpg', '02-back.jpg', 'summary.txt'];

/** Returns the file names of a two-pose check-in with a prefix such as "2027-01-01_0712". */
export function listPackageNames(filePrefix) {
  return PACKAGE_SUFFIXES.map((suffix) => `${filePrefix}_${suffix}`);
}

/** Connects and creates the coach folder. Call before the app starts. */
export async function buildFolderLink(services, overrides) {
  const directory = await services.coachFolder.connect();
  const { folderId } = await services.coachFolder.ensureFolder();
  await writeCoachLink(services, {
    ...DEFAULT_COACH_LINK,
    ...directory,
    method: 'folder',
    folderId,
    folderState: 'ok',
    ...overrides,
  });
}
