import { IMPORT_MAX_PHOTO_COUNT } from '../../constants/limits';
import { formatCount } from '../../domain/text';
import Banner from '../ui/Banner';

export default function ImportNotices({ draftCount, unreadableNames }) {
  return (
    <>
      {unreadableNames.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          title={`Couldn’t read ${formatCount(unreadableNames.length, 'file')}`}
          message={unreadableNames.join(', ')}
        />
      )}
      {draftCount + unreadableNames.length === IMPORT_MAX_PHOTO_COUNT && (
        <Banner
          icon="layers-outline"
          tone="accent"
          title={`${IMPORT_MAX_PHOTO_COUNT} photos at a time`}
          message="If you picked more, import the rest after these."
        />
      )}
    </>
  );
}
