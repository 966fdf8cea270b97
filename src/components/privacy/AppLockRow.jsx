import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import SwitchRow from '../ui/SwitchRow';

export default function AppLockRow() {
  const { appLock } = useServices();
  const { isAppLockEnabled } = useSettings();
  const saveSettings = useSaveSettings();
  const showToast = useToast();

  const [handleChange] = useAsyncAction(async (isOn) => {
    if (isOn && !(await appLock.isAvailable())) {
      showToast({ message: 'Set a passcode on your phone first.', tone: 'danger' });
    } else if (!isOn || (await appLock.authenticateUser())) {
      await saveSettings({ isAppLockEnabled: isOn });
    }
  }, 'Couldn’t change the app lock. Try again.');

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="App lock"
      caption="Face, fingerprint or passcode"
      isOn={isAppLockEnabled}
      onChange={handleChange}
    />
  );
}
