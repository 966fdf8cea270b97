import { useController } from 'react-hook-form';
import { UNIT_SYSTEM_OPTIONS } from '../../domain/units';
import RadioRow from '../ui/RadioRow';
import RowGroup from '../ui/RowGroup';

const CAPTIONS = { metric: 'Kilograms and centimeters', imperial: 'Pounds and inches' };

export default function UnitsStep({ control }) {
  const { field } = useController({ control, name: 'units' });
  return UNIT_SYSTEM_OPTIONS.map(({ value, label }) => (
    <RowGroup key={value} tone={value === field.value ? 'accent' : undefined}>
      <RadioRow
        icon="scale-outline"
        title={label}
        caption={CAPTIONS[value]}
        isSelected={value === field.value}
        onPress={() => field.onChange(value)}
      />
    </RowGroup>
  ));
}
