import Grid from '../ui/Grid';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';

const TILE_COUNT = 4;

/** One row with the first four photos. getTag(photo) is optional. */
export default function PhotoStrip({ photos, getTag }) {
  if (photos.length === 0) {
    return null;
  }
  return (
    <Grid columnCount={TILE_COUNT} gap={TILE_GAP}>
      {photos.slice(0, TILE_COUNT).map((photo) => (
        <PhotoTile key={photo.id} photo={photo} tag={getTag?.(photo)} />
      ))}
    </Grid>
  );
}
