import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useSaveToDevice } from '../../hooks/useSaveToDevice';
import { useSettings } from '../../hooks/useSettings';
import { shareImage, writePhotoExport } from '../../lib/export/photoExport';
import { runInTemporaryDirectory } from '../../lib/library/temporaryFiles';
import { useRemovePhotoMutation } from '../../store/photoEndpoints';
import CutoutButton from '../cutout/CutoutButton';
import ConfirmDialog from '../ui/ConfirmDialog';
import LabeledIconButton from '../ui/LabeledIconButton';
import Stack from '../ui/Stack';
import PhotosPermissionDialog from './PhotosPermissionDialog';

/** Save and Share export what is on screen: the original or, with isCutout, the cutout. */
export default function PhotoActions({ photo, isCutout, onCutoutChange, onDeleted }) {
  const navigation = useNavigation();
  const services = useServices();
  const { backdropId } = useSettings();
  const exportGate = usePremiumGate('export');
  const { saveToDevice, dialogProps } = useSaveToDevice();
  const [removePhoto] = useRemovePhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function writeImage(directoryUri) {
    return writePhotoExport(services, { photo, isCutout, backdropId }, directoryUri);
  }

  const [handleSave, isSaving] = useAsyncAction(
    () =>
      runInTemporaryDirectory(services, async (directoryUri) =>
        saveToDevice(await writeImage(directoryUri)),
      ),
    'Couldn’t save the photo. Check your free space and try again.',
  );
  const [handleShare, isSharing] = useAsyncAction(
    () => shareImage(services, writeImage),
    'Couldn’t share the photo. Try again.',
  );
  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await removePhoto(photo.id).unwrap();
    setIsConfirming(false);
    onDeleted();
  }, 'Couldn’t delete the photo. Try again.');

  function handleCompare() {
    navigation.navigate('Compare', {
      showId: photo.showId,
      poseId: photo.poseId,
      slotIndex: photo.slotIndex,
    });
  }

  return (
    <Stack isRow style={styles.actions}>
      <LabeledIconButton icon="git-compare-outline" title="Compare" onPress={handleCompare} />
      <CutoutButton photo={photo} isCutout={isCutout} onChange={onCutoutChange} />
      <LabeledIconButton
        icon="download-outline"
        title="Save"
        label="Save to device"
        isBusy={isSaving}
        onPress={handleSave}
      />
      <LabeledIconButton
        icon="share-outline"
        title="Share"
        isBusy={isSharing}
        isLocked={exportGate.isLocked}
        onPress={() => exportGate.runGated(handleShare)}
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

const styles = StyleSheet.create({
  actions: { marginHorizontal: -SPACING.md },
});
