import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { useRestartApp } from '../../context/RestartContext';

export default function CrashScreen() {
  const restartApp = useRestartApp();
  return (
    <Screen hasGlow>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your photos and saved numbers are safe, and a check-in in progress can be resumed."
        action={{ title: 'Restart', icon: 'refresh', onPress: restartApp }}
      />
    </Screen>
  );
}
