import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { ThemeContext } from '../../context/ThemeContext';

/** Provides the theme. appearance is 'system', 'light' or 'dark'. */
export default function ThemedRoot({ appearance, children }) {
  const { logger, system } = useServices();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => {
    system.applyAppearance(appearance, theme.colors.background).catch(logger.logError);
  }, [appearance, logger, system, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
