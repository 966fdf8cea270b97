import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomClearance';

const TAB_ICONS = {
  Home: 'home',
  Library: 'images',
  Numbers: 'stats-chart',
  Shows: 'trophy',
  Settings: 'settings',
};

export default function TabBar({ state, navigation }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const bottom = useBottomInset();
  const { haptics, logger } = useServices();

  function selectTab(route) {
    haptics.playTap().catch(logger.logError);
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  function renderTab(route, index) {
    const isSelected = index === state.index;
    const tone = isSelected ? 'accent' : 'secondary';
    const icon = TAB_ICONS[route.name];
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        label={route.name}
        onPress={() => selectTab(route)}
        pressedStyle={styles.pressed}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
        <AppText variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {route.name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <LinearGradient
        colors={[colors.clearBackground, colors.background]}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT + SPACING.lg }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map(renderTab)}
      </View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
    bar: {
      position: 'absolute',
      left: SPACING.md,
      right: SPACING.md,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.outlines.accent,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
    pressed: { transform: [{ scale: 0.95 }] },
  });
