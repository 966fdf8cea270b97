import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useListCheckInsInfiniteQuery } from '../../store/checkInEndpoints';
import EmptyState from '../ui/EmptyState';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import TextButton from '../ui/TextButton';
import CheckInStatusRow from './CheckInStatusRow';

export default function CheckInStatusList({ link }) {
  const query = usePagedQuery(useListCheckInsInfiniteQuery({}));
  if (!hasLoaded(query)) {
    return <QueryFallback queries={[query]} />;
  }
  if (query.items.length === 0) {
    return (
      <EmptyState
        icon="paper-plane-outline"
        title="Nothing to send yet"
        message="Your saved check-ins will be listed here."
      />
    );
  }
  return (
    <>
      <SectionLabel title="Check-ins" />
      <RowGroup>
        {query.items.map((checkIn) => (
          <CheckInStatusRow key={checkIn.id} checkIn={checkIn} link={link} />
        ))}
        {query.hasNextPage && (
          <TextButton title="Show earlier check-ins" onPress={query.loadMore} />
        )}
      </RowGroup>
    </>
  );
}
