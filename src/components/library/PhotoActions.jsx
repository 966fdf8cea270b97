import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSaveToDevice } from '../../hooks/useSaveToDevice';
import { useRemovePhotoMutation } from '../../store/photoEndpoints';
import ConfirmDialog from '../ui/ConfirmDialog';
import LabeledIconButton from '../ui/LabeledIconButton';
import Stack from '../ui/Stack';
import PhotosPermissionDialog from './PhotosPermissionDialog';

export default function PhotoActions({ photo, onDeleted }) {
  const { files } = useServices();
  const { saveToDevice, dialogProps } = useSaveToDevice();
  const [removePhoto] = useRemovePhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const [handleSave, isSaving] = useAsyncAction(
    () => saveToDevice(files.getDocumentUri(photo.fileUri)),
    'Couldn’t save the photo. Check your free space and try again.',
  );

  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await removePhoto(photo.id).unwrap();
    setIsConfirming(false);
    onDeleted();
  }, 'Couldn’t delete the photo. Try again.');

  return (
    <Stack isRow>
      <LabeledIconButton
        icon="download-outline"
        title="Save"
        label="Save to device"
        isBusy={isSaving}
        onPress={handleSave}
      />
      <LabeledIconButton
        icon="trash-outline"
        title="Delete"
        label="Delete photo"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      <PhotosPermissionDialog {...dialogProps} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this photo?"
          message="This can’t be undone. The rest of the check-in is kept."
          isBusy={isDeleting}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}
