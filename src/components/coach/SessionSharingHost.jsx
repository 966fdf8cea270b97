import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { SessionSharingContext } from '../../context/SessionSharingContext';
import { useToast } from '../../context/ToastContext';
import { isFolderConnected } from '../../domain/coachStatus';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useSettings } from '../../hooks/useSettings';
import { shareSessionPackage } from '../../lib/export/sessionPackage';
import { checkInEmailed, commitLinkAction, selectCoachLink } from '../../store/coach/coachSlice';
import { queueCheckIn } from '../../store/coach/coachThunks';
import Dialog from '../ui/Dialog';
import ProgressDialog from '../ui/ProgressDialog';

function getQueuedMessage(link, isOnline) {
  if (!isOnline) {
    return 'Queued for your coach until you’re back online.';
  }
  return isFolderConnected(link)
    ? 'On its way to your coach’s folder.'
    : 'Queued. Connect a folder in Coach sharing to send it.';
}

/** Provides useSessionSharing above the navigator, so a share outlives the screen that started it. */
export default function SessionSharingHost({ children }) {
  const dispatch = useDispatch();
  const services = useServices();
  const settings = useSettings();
  const showToast = useToast();
  const link = useSelector(selectCoachLink);
  const { progress, runTask, cancelTask } = useProgressTask();
  const [unconfirmedCheckInId, setUnconfirmedCheckInId] = useState(null);

  function handleMissingPhotos(photoCount) {
    showToast({
      message: `Left out ${formatCount(photoCount, 'photo')} that couldn’t be read.`,
      tone: 'danger',
    });
  }

  function sharePackage(checkInId, email) {
    return runTask(({ reportProgress }) =>
      shareSessionPackage(services, {
        checkInId,
        email,
        settings,
        reportProgress,
        onMissingPhotos: handleMissingPhotos,
      }),
    );
  }

  const [markEmailed] = useAsyncAction(async (checkInId) => {
    setUnconfirmedCheckInId(null);
    await dispatch(commitLinkAction(checkInEmailed(checkInId)));
  }, 'Couldn’t mark the check-in as shared.');

  const [exportSession] = useAsyncAction(
    (checkInId) => sharePackage(checkInId),
    'Couldn’t export the check-in. Check your free space and try again.',
  );

  const [sendToCoach] = useAsyncAction(async (checkInId, { isImmediate = false } = {}) => {
    const isOnline = await services.network.isOnline();
    // isImmediate leaves an e-mail to the mail app's outbox: the system can misreport a connection.
    if (link.method === 'folder' || (!isOnline && !isImmediate)) {
      await dispatch(queueCheckIn(checkInId));
      showToast({ message: getQueuedMessage(link, isOnline) });
      return;
    }
    const result = await sharePackage(checkInId, link.email || undefined);
    if (result === 'shared') {
      await markEmailed(checkInId);
    } else if (result === 'unknown') {
      setUnconfirmedCheckInId(checkInId);
    }
  }, 'Couldn’t send the check-in. Check your free space and try again.');

  return (
    <SessionSharingContext value={{ exportSession, sendToCoach }}>
      {children}
      {progress !== null && progress < 1 && (
        <ProgressDialog
          icon="images-outline"
          title="Packing your check-in"
          progress={progress}
          onCancel={cancelTask}
        />
      )}
      {unconfirmedCheckInId && (
        <Dialog
          icon="mail-outline"
          title="Did you send it?"
          message="Your phone doesn’t tell us whether the e-mail went out."
          actions={[
            {
              title: 'Not yet',
              variant: 'secondary',
              onPress: () => setUnconfirmedCheckInId(null),
            },
            { title: 'I sent it', onPress: () => markEmailed(unconfirmedCheckInId) },
          ]}
          onClose={() => setUnconfirmedCheckInId(null)}
        />
      )}
    </SessionSharingContext>
  );
}
