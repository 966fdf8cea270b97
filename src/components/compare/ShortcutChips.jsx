import { useListShortcutsQuery } from '../../store/compareEndpoints';
import Chip from '../ui/Chip';
import ChipScroller from '../ui/ChipScroller';

/** Each chip calls onSelectPair with its photo and the later of the two photos. */
export default function ShortcutChips({ photos, onSelectPair }) {
  const [earlierPhoto, laterPhoto] =
    photos[0].date > photos[1].date ? [photos[1], photos[0]] : photos;
  const { data: shortcuts = [] } = useListShortcutsQuery(laterPhoto.id);
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      {shortcuts.map(({ title, photoId }) => (
        <Chip
          key={title + photoId}
          title={title}
          isSelected={photoId === earlierPhoto.id}
          onPress={() => onSelectPair([photoId, laterPhoto.id])}
        />
      ))}
    </ChipScroller>
  );
}
