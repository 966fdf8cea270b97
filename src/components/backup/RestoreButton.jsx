import TextButton from '../ui/TextButton';
import RestoreFlow from './RestoreFlow';

export default function RestoreButton() {
  return (
    <RestoreFlow
      renderTrigger={(startRestore) => (
        <TextButton title="Restore a backup" onPress={startRestore} />
      )}
    />
  );
}
