import { useRestartApp } from '../../context/RestartContext';
import { useServices } from '../../context/ServicesContext';
import { useFallibleAction } from '../../hooks/useAsyncAction';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useQuestion } from '../../hooks/useQuestion';
import {
  commitRestore,
  discardStagedRestore,
  readCurrentSummary,
  stageRestore,
} from '../../lib/backup/restore';
import NoticeDialog from '../ui/NoticeDialog';
import ProgressDialog from '../ui/ProgressDialog';
import RestoreConfirmDialog from './RestoreConfirmDialog';

const FAILURE_MESSAGES = {
  notZip: 'That file isn’t a backup. Pick the .zip file that Quarter Turn made.',
  foreign: 'That zip file wasn’t made by Quarter Turn. Pick one of your backups.',
  newerVersion: 'This backup is from a newer version of the app. Update the app, then try again.',
  truncated: 'This backup is incomplete. Download or copy it again, then try again.',
  damaged: 'The records in this backup are damaged. Try another backup.',
  unsafePath: 'This file points outside the app’s library, so it isn’t safe to restore.',
  tooManyEntries: 'This file holds more than 200,000 items, which is more than a backup can.',
  lowStorage: 'There isn’t enough free space. Restoring needs about twice the backup’s size.',
  storageFailure:
    'Your phone couldn’t store the backup’s photos. Keep the file, free up some space and try again.',
};
const DEFAULT_FAILURE_MESSAGE =
  'The file couldn’t be read. Make sure it’s downloaded, then try again.';

/** Renders renderTrigger(startRestore) and the dialogs of a restore. It needs no store or database. */
export default function RestoreFlow({ renderTrigger }) {
  const services = useServices();
  const restartApp = useRestartApp();
  const { progress, runTask, cancelTask } = useProgressTask();
  const { subject: summaries, askQuestion, answerQuestion } = useQuestion();

  const [startRestore, { error, clearError }] = useFallibleAction(async () => {
    const pickedFile = await services.backupPicker.pickFile();
    const backup =
      pickedFile && (await runTask((task) => stageRestore(services, pickedFile, task)));
    if (!backup) {
      return;
    }
    const current = await readCurrentSummary(services);
    if (await askQuestion({ backup, current })) {
      await commitRestore(services, { shouldRecoverPhotos: current === null });
      restartApp();
    } else {
      await discardStagedRestore(services);
    }
  });

  return (
    <>
      {renderTrigger(startRestore)}
      {progress !== null && (
        <ProgressDialog
          icon="refresh"
          title="Checking the backup"
          message="Nothing changes until you confirm."
          progress={progress}
          onCancel={cancelTask}
        />
      )}
      {summaries && <RestoreConfirmDialog {...summaries} onAnswer={answerQuestion} />}
      {error && (
        <NoticeDialog
          title="Couldn’t restore"
          message={`${FAILURE_MESSAGES[error.code] ?? DEFAULT_FAILURE_MESSAGE} Your library is unchanged.`}
          onClose={clearError}
        />
      )}
    </>
  );
}
