import { useState } from 'react';
import CheckInList from '../../components/library/CheckInList';
import LibraryActions from '../../components/library/LibraryActions';
import PoseTimeline from '../../components/library/PoseTimeline';
import ShowSelector from '../../components/library/ShowSelector';
import Chip from '../../components/ui/Chip';
import ChipScroller from '../../components/ui/ChipScroller';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import { formatSlotName, getSlotKey } from '../../domain/poses';
import { useListKeeperSlotsQuery } from '../../store/photoEndpoints';
import { useListShowsQuery } from '../../store/showEndpoints';

/** Returns null for all shows. Without a choice, or when its show is deleted, it is the active show. */
function resolveShowId(shows, chosenShowId) {
  if (chosenShowId === null || shows.some((show) => show.id === chosenShowId)) {
    return chosenShowId;
  }
  return shows.find((show) => show.isActive)?.id ?? null;
}

export default function LibraryScreen({ navigation, route }) {
  const [slotKey, setSlotKey] = useState(null);
  const showsQuery = useListShowsQuery();
  const shows = showsQuery.data ?? [];
  const showId = resolveShowId(shows, route.params?.showId);
  const { data: slots = [] } = useListKeeperSlotsQuery({ showId }, { skip: !showsQuery.data });
  const selectedSlot = slots.find((slot) => getSlotKey(slot) === slotKey);
  const criteria = { showId, poseId: selectedSlot?.poseId, slotIndex: selectedSlot?.slotIndex };

  if (!hasLoaded(showsQuery)) {
    return (
      <Screen header={<TabHeader title="Library" />}>
        <QueryFallback queries={[showsQuery]} />
      </Screen>
    );
  }

  const header = (
    <>
      <TabHeader
        title="Library"
        subtitle={
          <ShowSelector
            shows={shows}
            showId={showId}
            onChange={(chosenShowId) => navigation.setParams({ showId: chosenShowId })}
          />
        }
      >
        <LibraryActions criteria={criteria} />
      </TabHeader>
      {slots.length > 0 && (
        <ChipScroller>
          <Chip title="All poses" isSelected={!selectedSlot} onPress={() => setSlotKey(null)} />
          {slots.map((slot) => (
            <Chip
              key={getSlotKey(slot)}
              title={formatSlotName(slot)}
              isSelected={slot === selectedSlot}
              onPress={() => setSlotKey(getSlotKey(slot))}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {selectedSlot ? (
        <PoseTimeline key={`${showId}:${slotKey}`} criteria={criteria} />
      ) : (
        <CheckInList key={showId} showId={showId} />
      )}
    </Screen>
  );
}
