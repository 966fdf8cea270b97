import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { WEIGHT_METRIC } from '../../data/metrics';
import { countDays, formatShortDate } from '../../domain/dates';
import { formatChange, formatValue } from '../../domain/measurements';
import { joinDetails } from '../../domain/text';
import { getDisplayUnit } from '../../domain/units';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSettings } from '../../hooks/useSettings';
import { useGetMetricSummaryQuery } from '../../store/measurementEndpoints';
import Sparkline from '../numbers/Sparkline';
import ValueText from '../numbers/ValueText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Touchable from '../ui/Touchable';

export default function WeightCard() {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const unit = getDisplayUnit(WEIGHT_METRIC.kind, useSettings().units);
  const summaryQuery = useGetMetricSummaryQuery({ metric: WEIGHT_METRIC.id, unit });
  const summary = summaryQuery.data;

  function handleLog() {
    navigation.navigate('MeasurementLog');
  }

  if (!hasLoaded(summaryQuery)) {
    return <QueryFallback queries={[summaryQuery]} />;
  }
  if (!summary) {
    return (
      <RowGroup>
        <Row
          icon="scale-outline"
          title="Log your weight"
          caption="See your weekly change here"
          onPress={handleLog}
        />
      </RowGroup>
    );
  }

  const isRecent = countDays(summary.date, currentDate) < 7;
  const changeText =
    summary.weeklyChange === null
      ? formatChange(null)
      : `${formatChange(summary.weeklyChange)} ${summary.unit}`;
  return (
    <Card style={styles.row}>
      <Touchable
        label={`Weight ${formatValue(summary.value)} ${summary.unit}, weekly change ${changeText}`}
        onPress={() => navigation.navigate('Numbers')}
        style={[styles.row, styles.summary]}
      >
        <View>
          <AppText variant="label" tone="secondary">
            {joinDetails('Weight', !isRecent && formatShortDate(summary.date, currentDate))}
          </AppText>
          <ValueText value={summary.value} unit={summary.unit} />
          <AppText variant="caption" tone="accent">
            <AppText variant="captionStrong" tone="accent">
              {changeText}
            </AppText>
            {isRecent ? ' this week' : ' that week'}
          </AppText>
        </View>
        <Sparkline points={summary.points} />
      </Touchable>
      <Touchable label="Log weight" onPress={handleLog}>
        <IconCircle name="add" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 16 },
});
