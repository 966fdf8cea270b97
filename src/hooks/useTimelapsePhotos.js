import { useState } from 'react';
import { getSlotKey } from '../domain/poses';
import { useListKeeperSlotsQuery } from '../store/photoEndpoints';
import { useListTimelapsePhotosQuery } from '../store/timelapseEndpoints';

/** The show, pose and date range of a timelapse, and the `photos` that they select. */
export function useTimelapsePhotos(initialCriteria) {
  const [selection, setSelection] = useState({
    showId: initialCriteria.showId,
    slotKey: getSlotKey(initialCriteria),
  });
  const { showId } = selection;
  const slotsQuery = useListKeeperSlotsQuery({ showId });
  const slots = slotsQuery.data ?? [];
  const slot = slots.find((candidate) => getSlotKey(candidate) === selection.slotKey) ?? slots[0];
  const photosQuery = useListTimelapsePhotosQuery(
    { showId, poseId: slot?.poseId, slotIndex: slot?.slotIndex },
    { skip: !slot },
  );
  const slotPhotos = (slot && photosQuery.data) ?? [];
  const fromDate = selection.fromDate ?? slotPhotos[0]?.localDate;
  const toDate = selection.toDate ?? slotPhotos.at(-1)?.localDate;

  return {
    queries: slot ? [slotsQuery, photosQuery] : [slotsQuery],
    showId,
    slots,
    slotKey: slot && getSlotKey(slot),
    fromDate,
    toDate,
    photos: slotPhotos.filter((photo) => photo.localDate >= fromDate && photo.localDate <= toDate),
    selectShow: (nextShowId) => setSelection({ showId: nextShowId, slotKey: selection.slotKey }),
    selectSlot: (slotKey) => setSelection({ showId, slotKey }),
    selectDates: (dates) => setSelection({ ...selection, ...dates }),
  };
}
