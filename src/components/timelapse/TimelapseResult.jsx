import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, RADIUS, SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useSaveToDevice } from '../../hooks/useSaveToDevice';
import PhotosPermissionDialog from '../library/PhotosPermissionDialog';
import Button from '../ui/Button';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';
import StackHeader from '../ui/StackHeader';
import TextButton from '../ui/TextButton';

export default function TimelapseResult({ uri, onEdit }) {
  const { files, sharing, videoPlayer } = useServices();
  const { saveToDevice, dialogProps } = useSaveToDevice();
  const { width, height } = useWindowDimensions();
  const [handleSave, isSaving] = useAsyncAction(
    () => saveToDevice(uri),
    'Couldn’t save the video. Check your free space and try again.',
  );
  const [handleShare] = useAsyncAction(
    () => sharing.shareFile({ uri, mimeType: 'video/mp4', title: 'Share timelapse' }),
    'Couldn’t share the video. Try again.',
  );

  useBackButton(onEdit);

  const header = (
    <StackHeader title="Your timelapse" hasCloseButton>
      <TextButton title="Edit" icon="options-outline" onPress={onEdit} />
    </StackHeader>
  );
  const footer = (
    <Stack isRow gap="md">
      <Button
        title="Save video"
        icon="download-outline"
        variant="secondary"
        isFilling
        isBusy={isSaving}
        onPress={handleSave}
      />
      <Button title="Share" icon="share-outline" isFilling onPress={handleShare} />
    </Stack>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={[styles.video, { width: Math.min(width - 2 * SPACING.lg, height / 2) }]}>
        <videoPlayer.Player uri={files.getDisplayUri(uri)} />
      </View>
      <PhotosPermissionDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  video: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
