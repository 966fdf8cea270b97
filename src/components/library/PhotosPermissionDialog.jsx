import PermissionDialog from '../ui/PermissionDialog';

/** Takes the dialogProps of useSaveToDevice. */
export default function PhotosPermissionDialog({ isVisible, onClose }) {
  if (!isVisible) {
    return null;
  }
  return (
    <PermissionDialog
      icon="images-outline"
      title="Saving photos is off"
      message="Allow Quarter Turn to add photos in Settings, then try again."
      onClose={onClose}
    />
  );
}
