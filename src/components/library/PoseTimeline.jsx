import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatShortDate } from '../../domain/dates';
import { formatWeight } from '../../domain/measurements';
import { formatShortPrepStage } from '../../domain/prep';
import { useCheckInCaption } from '../../hooks/useCheckInCaption';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSettings } from '../../hooks/useSettings';
import { useListKeepersInfiniteQuery } from '../../store/photoEndpoints';
import AppText from '../ui/AppText';
import PagedList from '../ui/PagedList';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import { GRID_COLUMN_COUNT } from './CheckInPhotoGrid';

const CAPTION_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** The keepers of one pose, latest first. criteria is { showId, poseId, slotIndex }. */
export default function PoseTimeline({ criteria }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { units } = useSettings();
  const getCaption = useCheckInCaption();
  const query = usePagedQuery(useListKeepersInfiniteQuery(criteria));

  function renderKeeper({ item: keeper }) {
    const { title, detail } = getCaption(keeper);
    return (
      <View style={styles.cell}>
        <PhotoTile
          photo={keeper}
          label={`Photo, ${title}, ${detail}`}
          tag={formatShortPrepStage(keeper.show, keeper.localDate)}
          onPress={() => navigation.navigate('PhotoDetail', { photoId: keeper.id, criteria })}
        />
        <View aria-hidden>
          <AppText variant="captionStrong" {...CAPTION_PROPS}>
            {formatShortDate(keeper.localDate, currentDate)}
          </AppText>
          <AppText variant="caption" tone="secondary" {...CAPTION_PROPS}>
            {formatWeight(keeper.weight, units)}
          </AppText>
        </View>
      </View>
    );
  }

  if (!hasLoaded(query)) {
    return <QueryFallback queries={[query]} />;
  }
  return (
    <PagedList
      data={query.items}
      numColumns={GRID_COLUMN_COUNT}
      horizontalPadding={SPACING.lg - TILE_GAP / 2}
      keyExtractor={(keeper) => keeper.id}
      renderItem={renderKeeper}
      onEndReached={query.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.xs, paddingHorizontal: TILE_GAP / 2, paddingBottom: SPACING.md },
});
