import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { selectSession, sessionClosed } from '../store/capture/captureSlice';
import { openSession } from '../store/capture/sessionThunks';

/** Runs the session while the screen is mounted, and leaves the screen when it has finished. */
export function useCaptureSession({ checkInId, isResuming, retakeOrderIndex }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { logger } = useServices();
  const showToast = useToast();
  const session = useSelector(selectSession);
  const isFinished = session?.phase === 'finished';

  const handleOpenError = useEffectEvent((error) => {
    logger.logError(error);
    showToast({ message: 'Couldn’t open the check-in. Try again.', tone: 'danger' });
    navigation.goBack();
  });

  const handleFinish = useEffectEvent(() => {
    if (session.shouldOpenReview) {
      navigation.replace('SessionReview', { checkInId });
    } else {
      navigation.goBack();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { checkInId, isResuming, retakeOrderIndex };
    dispatch(openSession(options, controller.signal)).catch((error) => handleOpenError(error));
    return () => {
      controller.abort();
      dispatch(sessionClosed());
    };
  }, [dispatch, checkInId, isResuming, retakeOrderIndex]);

  useEffect(() => {
    if (isFinished) {
      handleFinish();
    }
  }, [isFinished]);

  return session;
}
