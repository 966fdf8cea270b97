import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import SessionSharingHost from './components/coach/SessionSharingHost';
import AppLockGate from './components/privacy/AppLockGate';
import ErrorBoundary from './components/startup/ErrorBoundary';
import FeedbackHosts from './components/startup/FeedbackHosts';
import ThemedRoot from './components/startup/ThemedRoot';
import { RestartContext } from './context/RestartContext';
import { ServicesContext } from './context/ServicesContext';
import { useSettings } from './hooks/useSettings';
import { useStartup } from './hooks/useStartup';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/startup/CrashScreen';
import StartupFailureScreen from './screens/startup/StartupFailureScreen';

export default function App({ services }) {
  const { app, error, restartApp } = useStartup(services);
  const hasStarted = Boolean(app || error);

  useEffect(() => {
    if (hasStarted) {
      services.system.hideSplashScreen();
    }
  }, [hasStarted, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RestartContext value={restartApp}>
          <ServicesContext value={app?.services ?? services}>
            {app && (
              <Provider store={app.store}>
                <RunningApp />
              </Provider>
            )}
            {error && (
              <ThemedRoot appearance="system">
                <FeedbackHosts>
                  <StartupFailureScreen error={error} />
                </FeedbackHosts>
              </ThemedRoot>
            )}
          </ServicesContext>
        </RestartContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp() {
  const { appearance } = useSettings();
  return (
    <ErrorBoundary fallback={<CrashScreen />}>
      <ThemedRoot appearance={appearance}>
        <AppLockGate>
          <FeedbackHosts>
            <SessionSharingHost>
              <RootNavigator />
            </SessionSharingHost>
          </FeedbackHosts>
        </AppLockGate>
      </ThemedRoot>
    </ErrorBoundary>
  );
}
