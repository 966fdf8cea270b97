import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { PendingActionContext } from '../context/PendingActionContext';
import { useTheme } from '../context/ThemeContext';
import { useSettings } from '../hooks/useSettings';
import CaptureScreen from '../screens/checkIn/CaptureScreen';
import CheckInSetupScreen from '../screens/checkIn/CheckInSetupScreen';
import SessionReviewScreen from '../screens/checkIn/SessionReviewScreen';
import CoachSharingScreen from '../screens/coach/CoachSharingScreen';
import CompareScreen from '../screens/compare/CompareScreen';
import FirstRunScreen from '../screens/firstRun/FirstRunScreen';
import PhotoImportScreen from '../screens/import/PhotoImportScreen';
import CheckInDetailScreen from '../screens/library/CheckInDetailScreen';
import CheckInEditScreen from '../screens/library/CheckInEditScreen';
import PhotoDetailScreen from '../screens/library/PhotoDetailScreen';
import MeasurementLogScreen from '../screens/numbers/MeasurementLogScreen';
import PaywallScreen from '../screens/premium/PaywallScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import VoicePhraseScreen from '../screens/settings/VoicePhraseScreen';
import ArchivedShowsScreen from '../screens/shows/ArchivedShowsScreen';
import ShowFormScreen from '../screens/shows/ShowFormScreen';
import TimelapseScreen from '../screens/timelapse/TimelapseScreen';
import PhotoScreenLayout from './PhotoScreenLayout';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// iOS 26 would otherwise take horizontal drags on sliders, charts and photos as a back gesture.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { hasCompletedFirstRun } = useSettings();
  const pendingActionRef = useRef(null);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <PendingActionContext value={pendingActionRef}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {hasCompletedFirstRun ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="CheckInSetup" component={CheckInSetupScreen} />
              <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
              <Stack.Screen name="CheckInDetail" component={CheckInDetailScreen} />
              <Stack.Screen name="CheckInEdit" component={CheckInEditScreen} />
              <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
              <Stack.Screen name="CoachSharing" component={CoachSharingScreen} />
              <Stack.Screen name="MeasurementLog" component={MeasurementLogScreen} />
              <Stack.Screen name="ShowForm" component={ShowFormScreen} />
              <Stack.Screen name="ArchivedShows" component={ArchivedShowsScreen} />
              <Stack.Screen name="VoicePhrase" component={VoicePhraseScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ animation: 'slide_from_bottom' }}
              />
              <Stack.Group
                screenLayout={({ children }) => <PhotoScreenLayout>{children}</PhotoScreenLayout>}
              >
                <Stack.Screen
                  name="Capture"
                  component={CaptureScreen}
                  options={{ gestureEnabled: false, animation: 'fade' }}
                />
                <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
                <Stack.Screen name="Compare" component={CompareScreen} />
                <Stack.Screen name="Timelapse" component={TimelapseScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="FirstRun" component={FirstRunScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </PendingActionContext>
  );
}
