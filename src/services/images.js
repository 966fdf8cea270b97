import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export function createImages() {
  return {
    /**
     * Writes an upright JPEG without metadata to the cache and returns { uri, width, height }.
     * The decoder applies the EXIF orientation. quality ranges from 0 to 1.
     */
    async encodeJpeg(sourceUri, { maxLongEdge, quality }) {
      const context = ImageManipulator.manipulate(sourceUri);
      // Native bitmaps are otherwise held until JavaScript garbage collection.
      const resources = [context];
      try {
        let image = await context.renderAsync();
        resources.push(image);
        if (Math.max(image.width, image.height) > maxLongEdge) {
          context.resize(
            image.width > image.height ? { width: maxLongEdge } : { height: maxLongEdge },
          );
          image = await context.renderAsync();
          resources.push(image);
        }
        const { uri, width, height } = await image.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
        });
        return { uri, width, height };
      } finally {
        resources.forEach((resource) => resource.release());
      }
    },
  };
}
