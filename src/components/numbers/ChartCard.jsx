import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { WEIGHT_METRIC } from '../../data/metrics';
import { getRangeStartDate } from '../../domain/chart';
import { formatWeekdayDate } from '../../domain/dates';
import { formatChange, formatValue } from '../../domain/measurements';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useListChartPointsQuery } from '../../store/measurementEndpoints';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import SegmentedControl from '../ui/SegmentedControl';
import Stack from '../ui/Stack';
import TrendChart from './TrendChart';
import ValueText from './ValueText';

const RANGE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'prep', label: 'Prep' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
];

/** latestRow is the first row of the table. Without an active show, there is no Prep range. */
export default function ChartCard({ metric, latestRow, show }) {
  const currentDate = useCurrentDate();
  const { unit } = latestRow;
  const hasPrepEntries = Boolean(show) && latestRow.date > show.prepStartDate;
  const [range, setRange] = useState(hasPrepEntries ? 'prep' : 'all');
  const [selectedPoint, setSelectedPoint] = useState(null);
  const pointsQuery = useListChartPointsQuery({
    metric: metric.id,
    unit,
    fromDate: getRangeStartDate(range, show, currentDate),
  });
  const { date, value } = selectedPoint ?? latestRow;

  function renderChart() {
    if (!hasLoaded(pointsQuery)) {
      return <QueryFallback queries={[pointsQuery]} />;
    }
    if (pointsQuery.data.length === 0) {
      return (
        <AppText tone="secondary" isCentered>
          Nothing logged in this range.
        </AppText>
      );
    }
    return (
      <TrendChart
        points={pointsQuery.data}
        selectedPoint={selectedPoint}
        onSelect={setSelectedPoint}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Stack isRow isSpread>
        <View>
          <AppText variant="label" tone="secondary">
            {date === currentDate ? 'Today' : formatWeekdayDate(date, currentDate)}
          </AppText>
          <ValueText variant="display" value={value} unit={unit} />
        </View>
        <View accessible style={styles.change}>
          <AppText variant="value" tone="accent" isNumeric maxFontSizeMultiplier={1.1}>
            {selectedPoint
              ? formatValue(selectedPoint.average)
              : formatChange(latestRow.weeklyChange)}
          </AppText>
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.1}>
            {selectedPoint ? '7-day average' : 'weekly change'}
          </AppText>
        </View>
      </Stack>
      <View style={styles.chart}>{renderChart()}</View>
      {pointsQuery.data?.length === 1 ? (
        <AppText variant="caption" tone="accent" isCentered>
          Log another day to see your trend.
        </AppText>
      ) : (
        <ChartLegend metric={metric} />
      )}
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS.filter((option) => show || option.value !== 'prep')}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}

function ChartLegend({ metric }) {
  return (
    <Stack isRow isWrapping gap="xs" aria-hidden>
      <Icon name="remove" size={16} tone="primary" />
      <AppText variant="caption" tone="accent" style={styles.legendItem}>
        7-day average
      </AppText>
      <Icon name="ellipse" size={8} tone="secondary" />
      <AppText variant="caption" tone="secondary">
        {metric.id === WEIGHT_METRIC.id ? 'Weigh-ins' : 'Readings'}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  change: { alignItems: 'flex-end' },
  chart: { minHeight: 188, justifyContent: 'center' },
  legendItem: { marginRight: SPACING.sm },
});
