import { useState } from 'react';
import MetricHistory from '../../components/numbers/MetricHistory';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import ChipScroller from '../../components/ui/ChipScroller';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import { BUILT_IN_METRICS, WEIGHT_METRIC } from '../../data/metrics';
import { useListMetricsQuery } from '../../store/measurementEndpoints';
import { useGetActiveShowQuery } from '../../store/showEndpoints';

export default function NumbersScreen({ navigation }) {
  const [metricId, setMetricId] = useState(WEIGHT_METRIC.id);
  const showQuery = useGetActiveShowQuery();
  const { data: metrics = BUILT_IN_METRICS } = useListMetricsQuery();
  const selectedMetric = metrics.find((metric) => metric.id === metricId) ?? WEIGHT_METRIC;

  function handleLog() {
    navigation.navigate('MeasurementLog');
  }

  const header = (
    <>
      <TabHeader title="Numbers" subtitle={showQuery.data?.name ?? 'Weight and measurements'}>
        <Button title="Log" icon="add" isCompact onPress={handleLog} />
      </TabHeader>
      <ChipScroller>
        {metrics.map((metric) => (
          <Chip
            key={metric.id}
            title={metric.name}
            isSelected={metric.id === selectedMetric.id}
            onPress={() => setMetricId(metric.id)}
          />
        ))}
      </ChipScroller>
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {hasLoaded(showQuery) ? (
        <MetricHistory
          key={selectedMetric.id}
          metric={selectedMetric}
          show={showQuery.data}
          onLog={handleLog}
        />
      ) : (
        <QueryFallback queries={[showQuery]} />
      )}
    </Screen>
  );
}
