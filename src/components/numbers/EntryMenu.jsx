import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatWeekdayDate } from '../../domain/dates';
import { formatValue } from '../../domain/measurements';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLogMeasurementsMutation } from '../../store/measurementEndpoints';
import ConfirmDialog from '../ui/ConfirmDialog';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';

export default function EntryMenu({ metric, entry, onClose }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const [logMeasurements] = useLogMeasurementsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const description = `${formatValue(entry.value)} ${entry.unit} on ${formatWeekdayDate(entry.date, currentDate)}`;

  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await logMeasurements({
      date: entry.date,
      measurementChanges: [{ metric: metric.id, value: null }],
    }).unwrap();
    onClose();
  }, 'Couldn’t delete the entry. Try again.');

  function handleEdit() {
    onClose();
    navigation.navigate('MeasurementLog', { date: entry.date });
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        title="Delete this entry?"
        message={`${metric.name}, ${description}.`}
        isBusy={isDeleting}
        onConfirm={handleDelete}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={description} onClose={onClose}>
      <RowGroup>
        <Row icon="create-outline" title="Edit" trailing={null} onPress={handleEdit} />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete entry"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
