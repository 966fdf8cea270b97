import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { ToastContext } from '../../context/ToastContext';
import AppText from './AppText';
import IconCircle from './IconCircle';
import TextButton from './TextButton';

const TOAST_DURATION_MS = 4000;
const TONE_ICONS = { success: 'checkmark', danger: 'alert' };

/** Provides useToast and draws the current toast above children. */
export default function ToastHost({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timerId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, tone = 'success', action, onClose }) {
  const styles = useStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING.sm;

  function handleAction() {
    onClose();
    action.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(200)}
      style={[styles.toast, !action && styles.passive, { top }]}
    >
      <Animated.View entering={ZoomIn.delay(120).duration(250)}>
        <IconCircle name={TONE_ICONS[tone]} size={36} tone={tone} />
      </Animated.View>
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton title={action.title} onPress={handleAction} />}
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.md,
      right: SPACING.md,
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.track,
      backgroundColor: colors.surface,
      boxShadow: `0 8px 24px ${colors.shadow}`,
    },
    // The header buttons under a toast stay usable.
    passive: { pointerEvents: 'none' },
    message: { flex: 1 },
  });
