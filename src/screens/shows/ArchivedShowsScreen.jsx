import ShowList from '../../components/shows/ShowList';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useListShowsQuery } from '../../store/showEndpoints';

export default function ArchivedShowsScreen() {
  const showsQuery = useListShowsQuery();

  function renderContent() {
    if (!hasLoaded(showsQuery)) {
      return <QueryFallback queries={[showsQuery]} />;
    }
    const shows = showsQuery.data.filter((show) => show.archived);
    if (shows.length === 0) {
      return (
        <EmptyState
          icon="archive-outline"
          title="No archived shows"
          message="Archive a show to tidy your list. Its photos stay in the Library."
        />
      );
    }
    return <ShowList sections={[{ shows }]} />;
  }

  return (
    <Screen header={<StackHeader title="Archived" />} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
}
