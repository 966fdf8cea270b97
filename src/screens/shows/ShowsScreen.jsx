import { Fragment } from 'react';
import ActiveShowCard from '../../components/shows/ActiveShowCard';
import NoShowState from '../../components/shows/NoShowState';
import ShowCard from '../../components/shows/ShowCard';
import IconButton from '../../components/ui/IconButton';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import TabHeader from '../../components/ui/TabHeader';
import { getShowGroup } from '../../domain/shows';
import { formatCount, joinDetails } from '../../domain/text';
import { useCreateShowAction } from '../../hooks/useCreateShowAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useCountSavedCheckInsQuery } from '../../store/checkInEndpoints';
import { useListShowsQuery } from '../../store/showEndpoints';

const SECTION_TITLES = { upcoming: 'Upcoming', past: 'Past' };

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

  function listGroup(group) {
    return showsQuery.data.filter((show) => getShowGroup(show, currentDate) === group);
  }

  function renderSection([group, title]) {
    const shows = listGroup(group);
    return (
      <Fragment key={group}>
        {shows.length > 0 && <SectionLabel title={title} />}
        {shows.map((show) => (
          <ShowCard key={show.id} show={show} />
        ))}
      </Fragment>
    );
  }

  const [activeShow] = listGroup('active');
  const archivedCount = listGroup('archived').length;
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
  return (
    <Screen header={header}>
      {activeShow ? <ActiveShowCard key={activeShow.id} show={activeShow} /> : <NoShowState />}
      {Object.entries(SECTION_TITLES).map(renderSection)}
      <RowGroup>
        <Row
          icon="archive-outline"
          title="Archived"
          caption={archivedCount > 0 ? formatCount(archivedCount, 'show') : 'No archived shows'}
          onPress={() => navigation.navigate('ArchivedShows')}
        />
      </RowGroup>
    </Screen>
  );
}
