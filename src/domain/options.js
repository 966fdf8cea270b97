import { formatSlotName, getSlotKey } from './poses';
import { formatShowDetails } from './shows';
import { formatCount } from './text';

export const ALL_SHOWS_OPTION = { value: null, label: 'All shows' };

export function createShowOption(show) {
  return { value: show.id, label: show.name, caption: formatShowDetails(show) };
}

/** Takes a result of listKeeperSlots. */
export function createSlotOption(slot) {
  return {
    value: getSlotKey(slot),
    label: formatSlotName(slot),
    caption: formatCount(slot.photoCount, 'photo'),
  };
}
