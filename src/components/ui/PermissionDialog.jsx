import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import Dialog from './Dialog';

/** Offers system settings after a refused permission. alternativeAction replaces "Not now". */
export default function PermissionDialog({ alternativeAction, onClose, ...dialogProps }) {
  const { system } = useServices();
  const [handleOpenSettings] = useAsyncAction(async () => {
    await system.openSettings();
    onClose();
  }, 'Couldn’t open Settings. Open it from your home screen.');

  return (
    <Dialog
      tone="warning"
      actions={[
        { title: 'Not now', variant: 'secondary', onPress: onClose, ...alternativeAction },
        { title: 'Open Settings', onPress: handleOpenSettings },
      ]}
      onClose={onClose}
      {...dialogProps}
    />
  );
}
