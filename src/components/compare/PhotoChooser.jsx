import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { ALL_SHOWS_OPTION, createShowOption, createSlotOption } from '../../domain/options';
import { formatSlotName, getSlotKey } from '../../domain/poses';
import { formatShortPrepStage } from '../../domain/prep';
import { useCheckInCaption } from '../../hooks/useCheckInCaption';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useListKeepersInfiniteQuery, useListKeeperSlotsQuery } from '../../store/photoEndpoints';
import { useListShowsQuery } from '../../store/showEndpoints';
import AppText from '../ui/AppText';
import ChipScroller from '../ui/ChipScroller';
import OptionChip from '../ui/OptionChip';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';

const TILE_HEIGHT = 92;
const ANY_POSE_OPTION = { value: null, label: 'Any pose' };

/** A strip of the photos that can replace activePhoto, filtered by pose and show. */
export default function PhotoChooser({ activePhoto, onSelectPhoto, onSelectSlot }) {
  const getCaption = useCheckInCaption();
  const [showId, setShowId] = useState(activePhoto.showId);
  const [isAnyPose, setIsAnyPose] = useState(false);
  const { data: shows = [] } = useListShowsQuery();
  const { data: slots = [] } = useListKeeperSlotsQuery({ showId });
  const { poseId, slotIndex } = isAnyPose ? {} : activePhoto;
  const query = usePagedQuery(useListKeepersInfiniteQuery({ showId, poseId, slotIndex }));

  function handlePoseChange(slotKey) {
    const slot = slots.find((candidate) => getSlotKey(candidate) === slotKey);
    setIsAnyPose(!slot);
    if (slot) {
      onSelectSlot({ showId, poseId: slot.poseId, slotIndex: slot.slotIndex });
    }
  }

  function renderPhoto({ item: photo }) {
    const { title, detail } = getCaption(photo);
    const isSelected = photo.id === activePhoto.id;
    return (
      <PhotoTile
        photo={photo}
        role="radio"
        aria-checked={isSelected}
        label={`${formatSlotName(photo)}, ${title}, ${detail}`}
        tag={formatShortPrepStage(photo.show, photo.localDate)}
        isSelected={isSelected}
        onPress={() => onSelectPhoto(photo.id)}
        style={styles.tile}
      />
    );
  }

  return (
    <>
      <ChipScroller>
        <OptionChip
          title="Pose"
          options={[...slots.map(createSlotOption), ANY_POSE_OPTION]}
          value={isAnyPose ? null : getSlotKey(activePhoto)}
          onChange={handlePoseChange}
        />
        <OptionChip
          title="Show"
          options={[ALL_SHOWS_OPTION, ...shows.map(createShowOption)]}
          value={showId}
          onChange={setShowId}
        />
      </ChipScroller>
      <View style={styles.strip}>
        {query.isSuccess && query.items.length === 0 ? (
          <AppText tone="secondary" isCentered>
            This show has no photo of this pose.
          </AppText>
        ) : (
          <FlashList
            key={`${showId}:${poseId}`}
            horizontal
            data={query.items}
            keyExtractor={(photo) => photo.id}
            renderItem={renderPhoto}
            onEndReached={query.loadMore}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.stripContent}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE_HEIGHT, justifyContent: 'center', marginHorizontal: -SPACING.lg },
  stripContent: { paddingHorizontal: SPACING.lg },
  tile: { height: TILE_HEIGHT, marginRight: TILE_GAP },
});
