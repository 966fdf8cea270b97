import { getDisplayUnit } from '../../domain/units';
import { useSettings } from '../../hooks/useSettings';
import Grid from '../ui/Grid';
import NumberField from '../ui/NumberField';

export default function MeasurementFields({ control, metrics }) {
  const { units } = useSettings();
  return (
    <Grid columnCount={2} gap={10}>
      {metrics.map((metric) => (
        <NumberField
          key={metric.id}
          control={control}
          name={`texts.${metric.id}`}
          label={metric.name}
          unit={getDisplayUnit(metric.kind, units)}
        />
      ))}
    </Grid>
  );
}
