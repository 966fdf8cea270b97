import { BACKUP_REMINDER_CHECK_IN_COUNT } from '../../constants/limits';
import { useSettings } from '../../hooks/useSettings';
import { useCountSavedCheckInsQuery } from '../../store/checkInEndpoints';
import Banner from '../ui/Banner';
import BackupFlow from './BackupFlow';

export default function BackupReminder() {
  const { lastBackupAt } = useSettings();
  const { data: checkInCount = 0 } = useCountSavedCheckInsQuery({ savedAfter: lastBackupAt });
  if (checkInCount < BACKUP_REMINDER_CHECK_IN_COUNT) {
    return null;
  }
  return (
    <BackupFlow
      renderTrigger={(startBackup) => (
        <Banner
          icon="archive-outline"
          title="Time for a backup"
          message={`${checkInCount} check-ins exist only on this phone.`}
          action={{ title: 'Back up', onPress: startBackup }}
        />
      )}
    />
  );
}
