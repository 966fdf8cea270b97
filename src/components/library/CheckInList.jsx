import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useCheckInCaption } from '../../hooks/useCheckInCaption';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useListCheckInsInfiniteQuery } from '../../store/checkInEndpoints';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import { TILE_GAP } from '../ui/PhotoTile';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import Touchable from '../ui/Touchable';
import CheckInPhotoGrid, { GRID_COLUMN_COUNT } from './CheckInPhotoGrid';
import LinkHeading from './LinkHeading';

/** Flattens check-ins to heading rows and rows of tiles, so that the list virtualizes by row. */
function createRows(checkIns, hasShowNames) {
  return checkIns.flatMap((checkIn, checkInIndex) => {
    const hasShowName = hasShowNames && checkIn.showId !== checkIns[checkInIndex - 1]?.showId;
    const rows = [{ type: 'heading', key: checkIn.id, checkIn, hasShowName }];
    for (let index = 0; index < checkIn.photos.length; index += GRID_COLUMN_COUNT) {
      const photos = checkIn.photos.slice(index, index + GRID_COLUMN_COUNT);
      rows.push({ type: 'photos', key: photos[0].id, photos });
    }
    return rows;
  });
}

/** The saved check-ins of one show or, when showId is null, of all shows. */
export default function CheckInList({ showId }) {
  const navigation = useNavigation();
  const query = usePagedQuery(useListCheckInsInfiniteQuery({ showId }));
  const rows = useMemo(() => createRows(query.items, showId === null), [query.items, showId]);

  if (!hasLoaded(query)) {
    return <QueryFallback queries={[query]} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="No check-ins yet"
        message="Every check-in you save lands here, week by week."
        action={{
          title: 'Check in from Home',
          icon: 'camera',
          onPress: () => navigation.navigate('Home'),
        }}
      />
    );
  }
  return (
    <PagedList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={query.loadMore}
    />
  );
}

function renderRow({ item: row }) {
  if (row.type === 'heading') {
    return <CheckInHeading checkIn={row.checkIn} hasShowName={row.hasShowName} />;
  }
  return (
    <View style={styles.photos}>
      <CheckInPhotoGrid photos={row.photos} />
    </View>
  );
}

function CheckInHeading({ checkIn, hasShowName }) {
  const navigation = useNavigation();
  const getCaption = useCheckInCaption();
  const { title, detail } = getCaption(checkIn);
  return (
    <>
      {hasShowName && (
        <AppText variant="label" tone="accent" role="heading" style={styles.showName}>
          {checkIn.show.name}
        </AppText>
      )}
      <Touchable
        label={`Check-in, ${title}, ${detail}`}
        onPress={() => navigation.navigate('CheckInDetail', { checkInId: checkIn.id })}
        style={styles.heading}
      >
        <LinkHeading variant="sectionTitle" title={title} detail={detail} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  showName: { marginTop: SPACING.md },
  heading: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  photos: { paddingBottom: TILE_GAP },
});
