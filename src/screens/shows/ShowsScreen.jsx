import NoShowState from '../../components/shows/NoShowState';
import ShowList from '../../components/shows/ShowList';
import IconButton from '../../components/ui/IconButton';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import { groupShows } from '../../domain/shows';
import { formatCount, joinDetails } from '../../domain/text';
import { useCreateShowAction } from '../../hooks/useCreateShowAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useCountSavedCheckInsQuery } from '../../store/checkInEndpoints';
import { useListShowsQuery } from '../../store/showEndpoints';

export default function ShowsScreen({ navigation }) {
  const currentDate = useCurrentDate();
  const createShowAction = useCreateShowAction();
  const showsQuery = useListShowsQuery();
  const countQuery = useCountSavedCheckInsQuery();

  if (!hasLoaded(showsQuery, countQuery)) {
    return (
      <Screen header={<TabHeader title="Shows" />}>
        <QueryFallback queries={[showsQuery, countQuery]} />
      </Screen>
    );
  }

  const { active, upcoming, past, archived } = groupShows(showsQuery.data, currentDate);
  const header = (
    <TabHeader
      title="Shows"
      subtitle={joinDetails(
        formatCount(showsQuery.data.length, 'show'),
        formatCount(countQuery.data, 'check-in'),
      )}
    >
      <IconButton icon="add" label="New show" {...createShowAction} />
    </TabHeader>
  );
  const archivedRow = (
    <RowGroup>
      <Row
        icon="archive-outline"
        title="Archived"
        caption={archived.length > 0 ? formatCount(archived.length, 'show') : 'No archived shows'}
        onPress={() => navigation.navigate('ArchivedShows')}
      />
    </RowGroup>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ShowList
        sections={[
          { shows: active },
          { title: 'Upcoming', shows: upcoming },
          { title: 'Past', shows: past },
        ]}
        header={active.length === 0 ? <NoShowState /> : null}
        footer={archivedRow}
      />
    </Screen>
  );
}
