import { useController } from 'react-hook-form';
import { DIVISIONS } from '../../data/divisions';
import Grid from '../ui/Grid';
import RadioRow from '../ui/RadioRow';
import RowGroup from '../ui/RowGroup';
import DivisionTile from './DivisionTile';

const STAGE_DIVISIONS = DIVISIONS.filter((division) => division.id !== 'custom');

export default function DivisionStep({ control }) {
  const { field } = useController({ control, name: 'division' });
  const isCustom = field.value === 'custom';
  return (
    <>
      <Grid columnCount={2} gap={10}>
        {STAGE_DIVISIONS.map((division) => (
          <DivisionTile
            key={division.id}
            division={division}
            isSelected={division.id === field.value}
            onPress={() => field.onChange(division.id)}
          />
        ))}
      </Grid>
      <RowGroup tone={isCustom ? 'accent' : undefined}>
        <RadioRow
          icon="body-outline"
          title="Custom"
          caption="Not competing, or your own pose list"
          isSelected={isCustom}
          onPress={() => field.onChange('custom')}
        />
      </RowGroup>
    </>
  );
}
