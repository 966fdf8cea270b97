import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import CaptureControls from '../../components/capture/CaptureControls';
import CaptureHeader from '../../components/capture/CaptureHeader';
import CaptureStatus from '../../components/capture/CaptureStatus';
import InterruptionActions from '../../components/capture/InterruptionActions';
import Viewfinder from '../../components/capture/Viewfinder';
import LoadingState from '../../components/ui/LoadingState';
import Screen from '../../components/ui/Screen';
import { PHOTO_ASPECT_RATIO } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useCaptureSession } from '../../hooks/useCaptureSession';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { cameraFailed, sessionPaused } from '../../store/capture/captureSlice';
import { flipCamera } from '../../store/capture/sessionThunks';
import { isSessionInterrupted } from '../../store/capture/sessionTransitions';

export default function CaptureScreen({ route }) {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const session = useCaptureSession(route.params);
  const previewHeight = useWindowDimensions().width / PHOTO_ASPECT_RATIO;
  const isInterrupted = isSessionInterrupted(session);

  useKeepAwake();
  useBackButton(() => dispatch(sessionPaused()), Boolean(session) && !isInterrupted);

  function handleCameraError(error) {
    logger.logError(error);
    dispatch(cameraFailed());
  }

  if (!session) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <CaptureHeader session={session} onFlipCamera={() => dispatch(flipCamera())} />
      <View style={[styles.previewArea, { height: previewHeight }]}>
        <Viewfinder session={session} height={previewHeight} onCameraError={handleCameraError} />
        <CaptureStatus session={session} previewHeight={previewHeight}>
          {isInterrupted && <InterruptionActions session={session} />}
        </CaptureStatus>
      </View>
      <CaptureControls isInterrupted={isInterrupted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // On a short screen this area shrinks, and the viewfinder extends under the header and controls.
  previewArea: { flexShrink: 1, justifyContent: 'center' },
});
