import { useNavigation } from '@react-navigation/native';
import { formatShortSlotName, formatSlotName } from '../../domain/poses';
import Grid from '../ui/Grid';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';

export const GRID_COLUMN_COUNT = 3;

/** Photos of one check-in, each of which opens Photo detail. */
export default function CheckInPhotoGrid({ photos }) {
  const navigation = useNavigation();

  function openPhoto({ id, checkInId }) {
    navigation.navigate('PhotoDetail', { photoId: id, criteria: { checkInId } });
  }

  return (
    <Grid columnCount={GRID_COLUMN_COUNT} gap={TILE_GAP}>
      {/* An index key lets FlashList recycle the tiles. */}
      {photos.map((photo, index) => (
        <PhotoTile
          key={index}
          photo={photo}
          label={`${formatSlotName(photo)} photo`}
          tag={formatShortSlotName(photo)}
          onPress={() => openPhoto(photo)}
        />
      ))}
    </Grid>
  );
}
