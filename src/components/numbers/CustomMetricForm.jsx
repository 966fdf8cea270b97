import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { METRIC_NAME_MAX_LENGTH } from '../../constants/limits';
import { createCustomMetricSchema } from '../../domain/formSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCreateCustomMetricMutation } from '../../store/measurementEndpoints';
import Button from '../ui/Button';
import SegmentedControl from '../ui/SegmentedControl';
import TextField from '../ui/TextField';

const KIND_OPTIONS = [
  { value: 'length', label: 'Length' },
  { value: 'mass', label: 'Weight' },
  { value: 'percent', label: 'Percent' },
];

export default function CustomMetricForm({ metrics, onCreated }) {
  const [createCustomMetric] = useCreateCustomMetricMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(createCustomMetricSchema(metrics)),
    defaultValues: { name: '', kind: 'length' },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const [handleAdd, isAdding] = useAsyncAction(
    handleSubmit(async (metric) => {
      await createCustomMetric(metric).unwrap();
      onCreated();
    }),
    'Couldn’t add the measurement. Try again.',
  );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Calves, neck, body fat…"
        maxLength={METRIC_NAME_MAX_LENGTH}
        returnKeyType="done"
      />
      <SegmentedControl
        label="Measured as"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <Button title="Add measurement" isBusy={isAdding} onPress={handleAdd} />
    </>
  );
}
