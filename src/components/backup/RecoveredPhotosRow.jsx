import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProgressTask } from '../../hooks/useProgressTask';
import { deleteRecoveredPhotos, saveRecoveredPhotos } from '../../lib/backup/replacedLibrary';
import PhotosPermissionDialog from '../library/PhotosPermissionDialog';
import ConfirmDialog from '../ui/ConfirmDialog';
import MenuSheet from '../ui/MenuSheet';
import ProgressDialog from '../ui/ProgressDialog';
import Row from '../ui/Row';

/** Offers the photos that a restore kept from an unreadable library. */
export default function RecoveredPhotosRow({ photoCount, onDeleted }) {
  const services = useServices();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useProgressTask();
  // overlay is 'menu', 'deletion', 'permission' or null.
  const [overlay, setOverlay] = useState(null);
  const countText = formatCount(photoCount, 'photo');

  const [handleSave] = useAsyncAction(async () => {
    const result = await runTask((task) => saveRecoveredPhotos(services, task));
    if (result === 'saved') {
      showToast({ message: 'Saved to your phone’s photos.' });
    } else if (result === 'denied') {
      setOverlay('permission');
    }
  }, 'Couldn’t save the photos. Check your free space and try again.');

  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await deleteRecoveredPhotos(services);
    onDeleted();
  }, 'Couldn’t delete the photos. Try again.');

  const menuItems = [
    { icon: 'download-outline', title: 'Save to device', onPress: handleSave },
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: 'Delete photos',
      onPress: () => setOverlay('deletion'),
    },
  ];
  return (
    <>
      <Row
        icon="medkit-outline"
        tone="warning"
        title="Recovered photos"
        caption={`${countText} that your backup didn’t have`}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title="Recovered photos" items={menuItems} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'deletion' && (
        <ConfirmDialog
          title={`Delete ${countText}?`}
          message="Recovered photos aren’t in any backup, so this can’t be undone."
          isBusy={isDeleting}
          onConfirm={handleDelete}
          onCancel={() => setOverlay(null)}
        />
      )}
      {progress !== null && (
        <ProgressDialog
          icon="download-outline"
          title="Saving photos"
          progress={progress}
          onCancel={cancelTask}
        />
      )}
      <PhotosPermissionDialog
        isVisible={overlay === 'permission'}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
