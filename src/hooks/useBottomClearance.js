import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT } from '../constants/theme';

/** Returns the distance from the bottom of the window to the tab bar or a footer's buttons. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the padding that keeps the end of scrolled content above the tab bar and home bar. */
export function useBottomClearance() {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + SPACING.lg + (isInTabs ? TAB_BAR_HEIGHT : 0);
}
