import { formatFullDate } from '../../domain/dates';
import Dialog from '../ui/Dialog';
import NoticeDialog from '../ui/NoticeDialog';
import ProgressDialog from '../ui/ProgressDialog';

const FAILURE_MESSAGES = {
  lowStorage: 'Your phone is almost full. Free up some space or pick fewer dates.',
  tooFewFrames: 'A video needs at least two photos.',
  encoder: 'Your phone’s video encoder stopped. Keep the app open and try again.',
};
const DEFAULT_FAILURE_MESSAGE =
  'A photo couldn’t be read or saved. Check your free space and try again.';

/** Takes the dialogProps of useTimelapseExport. */
export default function TimelapseDialogs({ task, cutoutQuestion, failure }) {
  const { subject: photo, answerQuestion } = cutoutQuestion;

  function handleCancel() {
    task.cancelTask();
    answerQuestion(false);
  }

  if (failure.error) {
    return (
      <NoticeDialog
        title="Couldn’t create the video"
        message={FAILURE_MESSAGES[failure.error.code] ?? DEFAULT_FAILURE_MESSAGE}
        onClose={failure.clearError}
      />
    );
  }
  if (photo) {
    return (
      <Dialog
        icon="cut-outline"
        tone="warning"
        title="One background stayed"
        message={`We couldn’t cut you out of the photo from ${formatFullDate(photo.localDate)}. If you keep it, the room shows.`}
        actions={[
          { title: 'Keep it', variant: 'secondary', onPress: () => answerQuestion(true) },
          { title: 'Leave it out', onPress: () => answerQuestion(false) },
        ]}
        onClose={handleCancel}
      />
    );
  }
  return task.progress === null ? null : (
    <ProgressDialog
      icon="film-outline"
      title="Creating your video"
      progress={task.progress}
      onCancel={task.cancelTask}
    />
  );
}
