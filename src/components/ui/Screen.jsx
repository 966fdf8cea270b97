import { useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useBottomClearance, useBottomInset } from '../../hooks/useBottomClearance';
import { useKeyboardScroll } from '../../hooks/useKeyboardScroll';
import RadialGlow from './RadialGlow';

/**
 * The frame of every screen: insets, keyboard avoidance, a fixed header and footer, and padded,
 * scrolling content. With isScrollable false, children fill the space without padding.
 */
export default function Screen({
  header,
  footer,
  hasGlow = false,
  isScrollable = true,
  scrollRef: externalScrollRef,
  children,
}) {
  const styles = useStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  const bottomClearance = useBottomClearance();
  const ownScrollRef = useRef(null);
  const scrollRef = externalScrollRef ?? ownScrollRef;
  const keyboardScrollProps = useKeyboardScroll(scrollRef);

  return (
    <View style={styles.screen}>
      {hasGlow && <ScreenGlow />}
      <KeyboardAvoidingView behavior="padding" style={[styles.filling, { paddingTop }]}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <Animated.ScrollView
            ref={scrollRef}
            {...keyboardScrollProps}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomClearance }]}
          >
            {children}
          </Animated.ScrollView>
        ) : (
          <View style={styles.filling}>{children}</View>
        )}
        {footer && (
          <View
            style={[styles.footer, !hasGlow && styles.footerBorder, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

function ScreenGlow() {
  const { colors, isDark } = useTheme();
  const radius = useWindowDimensions().width * 0.8;
  return (
    <>
      <RadialGlow
        x="0%"
        y="0%"
        radius={radius}
        color={colors.primary}
        opacity={isDark ? 0.35 : 0.22}
      />
      <RadialGlow
        x="100%"
        y="100%"
        radius={radius}
        color={colors.amber}
        opacity={isDark ? 0.18 : 0.14}
      />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    filling: { flex: 1 },
    header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
    footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    footerBorder: { borderTopWidth: 1, borderTopColor: colors.border },
  });
