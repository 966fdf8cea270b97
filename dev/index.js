import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// import() is required: the development server resolves both branches of a conditional require(),
// and the Emscripten modules reference Node built-ins that do not resolve for ios or android.
const DevelopmentApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./phone/PhoneApp'),
);

registerRootComponent(function Preview() {
  return <DevelopmentApp />;
});
