import { formatWeekdayDate } from '../../domain/dates';
import { convertMeasurement, getDisplayUnit } from '../../domain/units';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSettings } from '../../hooks/useSettings';
import ValueText from '../numbers/ValueText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Grid from '../ui/Grid';
import Stack from '../ui/Stack';
import TextButton from '../ui/TextButton';

export default function CheckInSummaryCard({ checkIn, metrics, measurements, onEdit }) {
  const currentDate = useCurrentDate();
  const { units } = useSettings();

  function renderMetric(metric) {
    const measurement = measurements.find((candidate) => candidate.metric === metric.id);
    if (!measurement) {
      return null;
    }
    const { value, unit } = convertMeasurement(measurement, getDisplayUnit(metric.kind, units));
    return (
      <Stack key={metric.id} accessible>
        <AppText variant="label" tone="secondary" numberOfLines={1}>
          {metric.name}
        </AppText>
        <ValueText variant="sectionTitle" value={value} unit={unit} />
      </Stack>
    );
  }

  return (
    <Card>
      <Stack isRow gap="sm">
        <Stack isFilling>
          <AppText variant="sectionTitle">
            {formatWeekdayDate(checkIn.localDate, currentDate)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {checkIn.show.name}
          </AppText>
        </Stack>
        <TextButton
          title="Edit"
          label="Edit numbers and note"
          icon="create-outline"
          onPress={onEdit}
        />
      </Stack>
      <Divider />
      {measurements.length > 0 ? (
        <Grid columnCount={3} gap={12}>
          {metrics.map(renderMetric)}
        </Grid>
      ) : (
        <AppText tone="secondary">No numbers logged that day.</AppText>
      )}
      {Boolean(checkIn.note) && (
        <>
          <Divider />
          <AppText selectable>{checkIn.note}</AppText>
        </>
      )}
    </Card>
  );
}
