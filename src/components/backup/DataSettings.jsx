import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatShortDate, getLocalDate } from '../../domain/dates';
import { formatByteCount, joinDetails } from '../../domain/text';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import { listRecoveredPhotoUris } from '../../lib/backup/replacedLibrary';
import AppLockRow from '../privacy/AppLockRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SwitchRow from '../ui/SwitchRow';
import BackupFlow from './BackupFlow';
import RecoveredPhotosRow from './RecoveredPhotosRow';
import RestoreFlow from './RestoreFlow';

export default function DataSettings() {
  const currentDate = useCurrentDate();
  const services = useServices();
  const { logger, screenPrivacy } = services;
  const [recoveredPhotoCount, setRecoveredPhotoCount] = useState(0);
  const { lastBackupAt, lastBackupBytes, isSwitcherCoverEnabled } = useSettings();
  const saveSettings = useSaveSettings();
  const backupCaption = lastBackupAt
    ? joinDetails(
        `Last backup ${formatShortDate(getLocalDate(lastBackupAt), currentDate)}`,
        lastBackupBytes && formatByteCount(lastBackupBytes),
      )
    : 'No backup yet';

  useEffect(() => {
    listRecoveredPhotoUris(services)
      .then((uris) => setRecoveredPhotoCount(uris.length))
      .catch(logger.logError);
  }, [logger, services]);

  return (
    <RowGroup>
      <BackupFlow
        renderTrigger={(startBackup) => (
          <Row
            icon="archive-outline"
            title="Back up"
            caption={backupCaption}
            onPress={startBackup}
          />
        )}
      />
      <RestoreFlow
        renderTrigger={(startRestore) => (
          <Row
            icon="refresh-outline"
            title="Restore"
            caption="From a backup file"
            onPress={startRestore}
          />
        )}
      />
      {recoveredPhotoCount > 0 && (
        <RecoveredPhotosRow
          photoCount={recoveredPhotoCount}
          onDeleted={() => setRecoveredPhotoCount(0)}
        />
      )}
      <AppLockRow />
      <SwitchRow
        icon="eye-off-outline"
        title="Hide in app switcher"
        caption={
          screenPrivacy.blocksScreenshots ? 'Also blocks screenshots' : 'Blurs the app’s preview'
        }
        isOn={isSwitcherCoverEnabled}
        onChange={(isOn) => saveSettings({ isSwitcherCoverEnabled: isOn })}
      />
    </RowGroup>
  );
}
