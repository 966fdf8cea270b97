import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** saveToDevice(uri) adds a photo or video to the phone's library. Pass dialogProps to PhotosPermissionDialog. */
export function useSaveToDevice() {
  const { mediaLibrary } = useServices();
  const showToast = useToast();
  const [isDenied, setIsDenied] = useState(false);

  async function saveToDevice(uri) {
    if ((await mediaLibrary.saveFile(uri)) === 'saved') {
      showToast({ message: 'Saved to your phone’s photos.' });
    } else {
      setIsDenied(true);
    }
  }

  return { saveToDevice, dialogProps: { isVisible: isDenied, onClose: () => setIsDenied(false) } };
}
