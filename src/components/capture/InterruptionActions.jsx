import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { resumeSession } from '../../store/capture/sessionThunks';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

export default function InterruptionActions({ session }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { logger, system } = useServices();
  const [handleResume] = useAsyncAction(
    () => dispatch(resumeSession()),
    'Couldn’t start the camera. Try again.',
  );
  const needsCameraPermission =
    session.phase === 'failed' && session.failure === 'cameraPermission';
  const exitTitle = session.isSingleRetake ? 'Cancel' : 'Finish later';
  return (
    <>
      {needsCameraPermission && (
        <Button
          title="Open Settings"
          variant="secondary"
          onPress={() => system.openSettings().catch(logger.logError)}
        />
      )}
      <Stack isRow gap="md">
        <Button title={exitTitle} variant="secondary" isFilling onPress={navigation.goBack} />
        <Button title="Resume" icon="play" isFilling onPress={handleResume} />
      </Stack>
    </>
  );
}
