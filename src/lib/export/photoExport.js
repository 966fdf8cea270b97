import { createFileSlug } from '../../domain/paths';
import { formatSlotName } from '../../domain/poses';
import { runInSharedDirectory } from '../library/temporaryFiles';
import { flattenCutout } from '../vision/cutout';

/** Writes a keeper, or with isCutout its flattened cutout, to directoryUri. Returns the file's URI. */
export async function writePhotoExport(services, { photo, isCutout, backdropId }, directoryUri) {
  const { files } = services;
  const targetUri = `${directoryUri}/${photo.localDate}_${createFileSlug(formatSlotName(photo), 'pose')}.jpg`;
  if (isCutout) {
    await flattenCutout(services, {
      cutoutUri: files.getDocumentUri(photo.cutoutUri),
      backdropId,
      targetUri,
    });
  } else {
    await files.copyFile(files.getDocumentUri(photo.fileUri), targetUri);
  }
  return targetUri;
}

/** Writes an image of a mounted view to directoryUri. Returns the file's URI. */
export async function writeComparisonExport(
  { files, viewCapture },
  { view, photos },
  directoryUri,
) {
  const targetUri = `${directoryUri}/${photos.map((photo) => photo.localDate).join('_vs_')}.jpg`;
  await files.writeBytes(targetUri, await viewCapture.captureJpeg(view));
  return targetUri;
}

/** Opens the share sheet for the JPEG that writeImage(directoryUri) writes. */
export function shareImage(services, writeImage) {
  return runInSharedDirectory(services, async (directoryUri) => {
    await services.sharing.shareFile({
      uri: await writeImage(directoryUri),
      mimeType: 'image/jpeg',
      title: 'Share image',
    });
  });
}
