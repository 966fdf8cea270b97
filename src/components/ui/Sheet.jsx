import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomClearance';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Stack from './Stack';

/** A bottom sheet, visible while mounted. With hasList, it is tall and children scroll themselves. */
export default function Sheet({ title, footer, hasList = false, onClose, children }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset();
  return (
    <Overlay onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(200)}
        style={[styles.sheet, hasList && styles.tall, { paddingBottom }]}
      >
        <Stack isRow gap="md" style={styles.header}>
          <AppText variant="sectionTitle" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Stack>
        {hasList ? (
          children
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    sheet: {
      maxHeight: '88%',
      marginTop: 'auto',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.background,
      boxShadow: `0 -1px 0 ${colors.track}`,
    },
    tall: { height: '88%' },
    header: { padding: SPACING.lg, paddingBottom: SPACING.md },
    title: { flex: 1, marginLeft: SPACING.xs },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  });
