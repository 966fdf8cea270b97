import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRemoveCustomMetricMutation } from '../../store/measurementEndpoints';
import ConfirmDialog from '../ui/ConfirmDialog';
import TextButton from '../ui/TextButton';

export default function RemoveMetricButton({ metric }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeCustomMetric] = useRemoveCustomMetricMutation();
  const [handleDelete, isDeleting] = useAsyncAction(
    () => removeCustomMetric(metric.id).unwrap(),
    'Couldn’t delete the measurement. Try again.',
  );
  return (
    <>
      <TextButton
        title="Delete this measurement"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${metric.name}”?`}
          message="This deletes all of its entries and can’t be undone."
          isBusy={isDeleting}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
