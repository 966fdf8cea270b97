import { Portal } from '@gorhom/portal';
import { use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { OverlayContext } from '../../context/OverlayContext';
import { ThemeContext, useStyles, useTheme } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';

/**
 * The base of Dialog and Sheet. It is not a native Modal: iOS cannot present one Modal over another
 * or under a share sheet, and its app switcher cover does not hide them. children render in
 * OverlayHost, outside the navigator, so they cannot call navigation hooks.
 */
export default function Overlay({ onClose, children }) {
  const styles = useStyles(createStyles);
  const theme = useTheme();
  const registerOverlay = use(OverlayContext);

  useBackButton(() => onClose?.());
  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, [registerOverlay]);

  return (
    <Portal>
      <ThemeContext value={theme}>
        <Animated.View entering={FadeIn.duration(150)} style={styles.scrim}>
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            {children}
          </KeyboardAvoidingView>
        </Animated.View>
      </ThemeContext>
    </Portal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, overflow: 'hidden' },
    content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  });
