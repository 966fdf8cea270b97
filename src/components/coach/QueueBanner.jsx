import { useDispatch, useSelector } from 'react-redux';
import { useSessionSharing } from '../../context/SessionSharingContext';
import { getQueueNotice } from '../../domain/coachStatus';
import { selectCoach, syncRequested } from '../../store/coach/coachSlice';
import Banner from '../ui/Banner';

/** Renders nothing while the queue is empty and the folder works. */
export default function QueueBanner({ onReconnect }) {
  const dispatch = useDispatch();
  const coach = useSelector(selectCoach);
  const { sendToCoach } = useSessionSharing();
  const notice = getQueueNotice(coach);
  if (!notice) {
    return null;
  }
  const actions = {
    reconnect: {
      title: coach.link.folderState === 'broken' ? 'Reconnect' : 'Connect',
      onPress: onReconnect,
    },
    retry: { title: 'Retry', onPress: () => dispatch(syncRequested()) },
    send: { title: 'Send', onPress: () => sendToCoach(coach.link.pendingCheckInIds[0]) },
  };
  return <Banner {...notice} action={actions[notice.action]} />;
}
