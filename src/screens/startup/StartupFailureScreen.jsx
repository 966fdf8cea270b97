import RestoreButton from '../../components/backup/RestoreButton';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { useRestartApp } from '../../context/RestartContext';

const NEWER_VERSION_TEXT = {
  icon: 'arrow-up-circle-outline',
  title: 'Update Quarter Turn',
  message:
    'Your library was saved by a newer version of the app. Update the app to open it. Nothing was changed.',
};

const UNREADABLE_TEXT = {
  icon: 'alert-circle-outline',
  title: 'Couldn’t open your library',
  message:
    'Nothing was changed or deleted. Check that your phone has free space, then try again or restore a backup.',
};

export default function StartupFailureScreen({ error }) {
  const restartApp = useRestartApp();
  const text = error.code === 'newerVersion' ? NEWER_VERSION_TEXT : UNREADABLE_TEXT;
  return (
    <Screen
      hasGlow
      footer={
        <>
          <Button title="Try again" icon="refresh" onPress={restartApp} />
          <RestoreButton />
        </>
      }
    >
      <EmptyState tone="warning" {...text} />
    </Screen>
  );
}
