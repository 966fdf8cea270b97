import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useProgressTask } from '../../hooks/useProgressTask';
import { ensureCutout } from '../../lib/library/derivedFiles';
import { libraryApi } from '../../store/libraryApi';
import LabeledIconButton from '../ui/LabeledIconButton';
import NoticeDialog from '../ui/NoticeDialog';
import ProgressDialog from '../ui/ProgressDialog';

/** Switches between a photo and its cutout. Creating a cutout needs premium; viewing one does not. */
export default function CutoutButton({ photo, isCutout, onChange }) {
  const dispatch = useDispatch();
  const services = useServices();
  const gate = usePremiumGate('cutout');
  const { progress, runTask, cancelTask } = useProgressTask();
  const [hasNoPerson, setHasNoPerson] = useState(false);

  const [handleCreate] = useAsyncAction(
    () =>
      runTask(async ({ reportProgress }) => {
        if (await ensureCutout(services, { photoId: photo.id, onProgress: reportProgress })) {
          dispatch(libraryApi.util.invalidateTags(['Photo']));
          onChange(true);
        } else {
          setHasNoPerson(true);
        }
      }),
    'Couldn’t remove the background. Check your free space and try again.',
  );

  if (isCutout) {
    return (
      <LabeledIconButton
        icon="image-outline"
        title="Original"
        label="Show original"
        onPress={() => onChange(false)}
      />
    );
  }
  if (photo.cutoutUri) {
    return (
      <LabeledIconButton
        icon="cut-outline"
        title="Cut out"
        label="Remove background"
        onPress={() => onChange(true)}
      />
    );
  }
  return (
    <>
      <LabeledIconButton
        icon="cut-outline"
        title="Cut out"
        label="Remove background"
        isLocked={gate.isLocked}
        onPress={() => gate.runGated(handleCreate)}
      />
      {progress !== null && (
        <ProgressDialog
          icon="cut-outline"
          title="Removing the background"
          message="A plain wall gives the cleanest edge."
          progress={progress}
          onCancel={cancelTask}
        />
      )}
      {hasNoPerson && (
        <NoticeDialog
          icon="body-outline"
          title="Couldn’t find you"
          message="Try a well-lit photo that shows your whole body. The original is unchanged."
          onClose={() => setHasNoPerson(false)}
        />
      )}
    </>
  );
}
