import { useState } from 'react';
import { getDisplayUnit } from '../../domain/units';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSettings } from '../../hooks/useSettings';
import { useListTableRowsInfiniteQuery } from '../../store/measurementEndpoints';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import ChartCard from './ChartCard';
import EntryMenu from './EntryMenu';
import RemoveMetricButton from './RemoveMetricButton';
import TableRow, { TableHeading } from './TableRow';

/** The chart and table of one metric. */
export default function MetricHistory({ metric, show, onLog }) {
  const unit = getDisplayUnit(metric.kind, useSettings().units);
  const query = usePagedQuery(useListTableRowsInfiniteQuery({ metric: metric.id, unit }));
  const rows = query.items;
  const [menuEntry, setMenuEntry] = useState(null);
  const removeButton = metric.isCustom ? <RemoveMetricButton metric={metric} /> : null;

  if (!hasLoaded(query)) {
    return <QueryFallback queries={[query]} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Nothing logged yet"
        message="Log it once a week or more to see your trend and weekly change."
        action={{ title: `Log ${metric.name.toLowerCase()}`, icon: 'add', onPress: onLog }}
      >
        {removeButton}
      </EmptyState>
    );
  }

  // After a unit switch, rows keep the previous unit until the query resolves.
  const header = (
    <>
      <ChartCard key={show?.id} metric={metric} latestRow={rows[0]} show={show} />
      <TableHeading unit={rows[0].unit} />
    </>
  );
  return (
    <>
      <PagedList
        data={rows}
        keyExtractor={(row) => row.date}
        ListHeaderComponent={header}
        ListFooterComponent={removeButton}
        renderItem={({ item, index }) => (
          <TableRow
            row={item}
            isLast={index === rows.length - 1}
            onPress={() => setMenuEntry(item)}
          />
        )}
        onEndReached={query.loadMore}
      />
      {menuEntry && (
        <EntryMenu metric={metric} entry={menuEntry} onClose={() => setMenuEntry(null)} />
      )}
    </>
  );
}
