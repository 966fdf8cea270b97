import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { THEMES } from '../constants/theme';
import { ThemeContext } from '../context/ThemeContext';

/** Gives a screen the black photo theme, whatever the app's appearance. */
export default function PhotoScreenLayout({ children }) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={THEMES.photo}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
