import NoticeDialog from '../ui/NoticeDialog';
import PermissionDialog from '../ui/PermissionDialog';

/** reason is 'camera', 'microphone' or 'lowStorage'. */
export default function BeginBlockedDialog({ reason, onUseTimer, onClose }) {
  if (reason === 'camera') {
    return (
      <PermissionDialog
        icon="camera-outline"
        title="Camera is off"
        message="Allow the camera in Settings to take your check-in photos."
        onClose={onClose}
      />
    );
  }
  if (reason === 'microphone') {
    return (
      <PermissionDialog
        icon="mic-off-outline"
        title="Microphone is off"
        message="Allow the microphone in Settings to start poses with your voice, or use the timer."
        alternativeAction={{ title: 'Use timer', onPress: onUseTimer }}
        onClose={onClose}
      />
    );
  }
  return (
    <NoticeDialog
      icon="server-outline"
      title="Storage is almost full"
      message="A check-in needs at least 200 MB. Free up some space, then begin again."
      onClose={onClose}
    />
  );
}
