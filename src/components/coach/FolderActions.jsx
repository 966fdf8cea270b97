import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConnectFolder } from '../../hooks/useConnectFolder';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { disconnectFolder } from '../../store/coach/coachThunks';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import Stack from '../ui/Stack';

export default function FolderActions({ isConnected }) {
  const dispatch = useDispatch();
  const { isLocked, runGated } = usePremiumGate('export');
  const handleConnect = useConnectFolder();
  const [isConfirming, setIsConfirming] = useState(false);
  const [handleDisconnect] = useAsyncAction(() => {
    setIsConfirming(false);
    return dispatch(disconnectFolder());
  }, 'Couldn’t disconnect. Try again.');

  if (!isConnected) {
    return (
      <Button
        title="Connect a folder"
        icon="folder-open-outline"
        isLocked={isLocked}
        onPress={() => runGated(handleConnect)}
      />
    );
  }
  return (
    <Stack isRow gap="md">
      <Button
        title="Disconnect"
        variant="secondary"
        isFilling
        onPress={() => setIsConfirming(true)}
      />
      <Button title="Change folder" variant="secondary" isFilling onPress={handleConnect} />
      {isConfirming && (
        <ConfirmDialog
          icon="unlink-outline"
          title="Disconnect the folder?"
          message="New check-ins won’t be copied. What’s already there stays."
          confirmTitle="Disconnect"
          onConfirm={handleDisconnect}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}
