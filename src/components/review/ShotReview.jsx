import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, RADIUS, SPACING } from '../../constants/theme';
import { formatShortSlotName, formatSlotName, getSlotKey, isSameSlot } from '../../domain/poses';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSetKeeperMutation } from '../../store/photoEndpoints';
import AppText from '../ui/AppText';
import Grid from '../ui/Grid';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';
import Sheet from '../ui/Sheet';
import StoredImage from '../ui/StoredImage';
import BurstRow from './BurstRow';
import RetakeButton from './RetakeButton';
import SkippedTile from './SkippedTile';

/** The shots of an unsaved check-in: one grid for single shots, one row per pose for bursts. */
export default function ShotReview({ checkIn }) {
  const navigation = useNavigation();
  const [setKeeper] = useSetKeeperMutation();
  const [enlargedShot, setEnlargedShot] = useState(null);
  const [chooseKeeper] = useAsyncAction(
    (shot) => setKeeper(shot).unwrap(),
    'Couldn’t change the keeper. Try again.',
  );
  const hasBursts = checkIn.photos.some((photo) => !photo.isKeeper);
  const slots = checkIn.slots.map((slot, orderIndex) => ({
    ...slot,
    orderIndex,
    shots: checkIn.photos.filter((photo) => isSameSlot(photo, slot)),
  }));

  function handleSelectShot(shot) {
    if (shot.isKeeper) {
      setEnlargedShot(shot);
    } else {
      chooseKeeper(shot);
    }
  }

  function handleRetake(retakeOrderIndex) {
    navigation.navigate('Capture', { checkInId: checkIn.id, retakeOrderIndex });
  }

  function renderSingleShot(slot) {
    const [shot] = slot.shots;
    return (
      <View key={getSlotKey(slot)} style={styles.singleShot}>
        {shot ? (
          <PhotoTile
            photo={shot}
            label={formatSlotName(slot)}
            tag={formatShortSlotName(slot)}
            onPress={() => setEnlargedShot(shot)}
          />
        ) : (
          <SkippedTile slot={slot} />
        )}
        <RetakeButton slot={slot} onRetake={handleRetake} />
      </View>
    );
  }

  return (
    <>
      <AppText tone="secondary">
        {hasBursts
          ? 'Tap the best shot of each pose. The others are deleted when you save.'
          : 'Tap a photo for a closer look.'}
      </AppText>
      {hasBursts ? (
        slots.map((slot) => (
          <BurstRow
            key={getSlotKey(slot)}
            slot={slot}
            onSelectShot={handleSelectShot}
            onRetake={handleRetake}
          />
        ))
      ) : (
        <Grid columnCount={slots.length <= 4 ? 2 : 3} gap={TILE_GAP}>
          {slots.map(renderSingleShot)}
        </Grid>
      )}
      {enlargedShot && (
        <Sheet title={formatSlotName(enlargedShot)} onClose={() => setEnlargedShot(null)}>
          <View style={styles.enlargedShot}>
            <StoredImage path={enlargedShot.fileUri} label={formatSlotName(enlargedShot)} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  singleShot: { marginBottom: -SPACING.xs },
  enlargedShot: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADIUS.card, overflow: 'hidden' },
});
