import EmptyState from '../ui/EmptyState';
import QueryFallback from '../ui/QueryFallback';
import Screen from '../ui/Screen';
import StackHeader from '../ui/StackHeader';

/** The screen shown while a check-in loads, cannot be read, or (checkIn is null) has been deleted. */
export default function CheckInFallback({ title, checkIn, queries }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      {checkIn === null ? (
        <EmptyState
          icon="trash-outline"
          title="Check-in deleted"
          message="It’s no longer in your library."
        />
      ) : (
        <QueryFallback queries={queries} />
      )}
    </Screen>
  );
}
