import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { formatByteCount, formatCount } from '../../domain/text';
import { useFallibleAction } from '../../hooks/useAsyncAction';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useQuestion } from '../../hooks/useQuestion';
import { useSettings } from '../../hooks/useSettings';
import { createBackup, estimateBackup } from '../../lib/backup/createBackup';
import { applySettings } from '../../store/settingsSlice';
import Dialog from '../ui/Dialog';
import NoticeDialog from '../ui/NoticeDialog';
import ProgressDialog from '../ui/ProgressDialog';

const LOW_STORAGE_MESSAGE =
  'Your phone needs room for the whole backup while it’s being made. Free up some space and try again.';
const FAILURE_MESSAGE =
  'The backup couldn’t be written there. Check the free space, or pick another place. Your library is unchanged.';

/** Renders renderTrigger(startBackup) and the dialogs of a backup. */
export default function BackupFlow({ renderTrigger }) {
  const dispatch = useDispatch();
  const services = useServices();
  const settings = useSettings();
  const showToast = useToast();
  const { progress, runTask, cancelTask } = useProgressTask();
  const { subject: estimate, askQuestion, answerQuestion } = useQuestion();

  const [startBackup, { error, clearError }] = useFallibleAction(async () => {
    const isConfirmed = await askQuestion(await estimateBackup(services));
    const destination = isConfirmed && (await services.backupPicker.pickDestination());
    if (!destination) {
      return;
    }
    const backup = await runTask((task) => createBackup(services, { settings, destination }, task));
    if (backup) {
      showToast({ message: 'Backup saved and checked.' });
      await dispatch(
        applySettings({ lastBackupAt: backup.createdAt, lastBackupBytes: backup.byteCount }),
      );
    }
  });

  return (
    <>
      {renderTrigger(startBackup)}
      {estimate && (
        <Dialog
          icon="archive-outline"
          title={`Back up ${formatByteCount(estimate.byteCount)}`}
          message={`One file with ${formatCount(estimate.checkInCount, 'check-in')}, ${formatCount(estimate.photoCount, 'photo')} and your numbers. Anyone who has it can open your photos, so keep it private.`}
          actions={[
            { title: 'Cancel', variant: 'secondary', onPress: () => answerQuestion(false) },
            { title: 'Pick a place', onPress: () => answerQuestion(true) },
          ]}
          onClose={() => answerQuestion(false)}
        />
      )}
      {progress !== null && (
        <ProgressDialog
          icon="archive-outline"
          title="Backing up"
          message="Keep the app open."
          progress={progress}
          onCancel={cancelTask}
        />
      )}
      {error && (
        <NoticeDialog
          title="Couldn’t back up"
          message={error.code === 'lowStorage' ? LOW_STORAGE_MESSAGE : FAILURE_MESSAGE}
          onClose={clearError}
        />
      )}
    </>
  );
}
