import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { selectSettings, updateSettings } from '../store/settingsSlice';

export function useSettings() {
  return useSelector(selectSettings);
}

/** Returns saveSettings(changes), which resolves to false after showing a failure as a toast. */
export function useSaveSettings() {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const showToast = useToast();

  return async function saveSettings(changes) {
    try {
      await dispatch(updateSettings(changes));
      return true;
    } catch (error) {
      logger.logError(error);
      showToast({ message: 'Couldn’t save that setting. Try again.', tone: 'danger' });
      return false;
    }
  };
}
