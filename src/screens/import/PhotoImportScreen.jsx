import ImportForm from '../../components/import/ImportForm';
import NoShowState from '../../components/shows/NoShowState';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useListShowsQuery } from '../../store/showEndpoints';

export default function PhotoImportScreen({ route }) {
  const showsQuery = useListShowsQuery();
  const shows = showsQuery.data;
  const header = <StackHeader title="Import photos" />;

  if (!shows?.length) {
    return (
      <Screen header={header}>
        {shows ? <NoShowState /> : <QueryFallback queries={[showsQuery]} />}
      </Screen>
    );
  }
  const defaultShow = shows.find((show) => show.isActive) ?? shows[0];
  return (
    <ImportForm
      header={header}
      shows={shows}
      initialShowId={route.params.showId ?? defaultShow.id}
    />
  );
}
