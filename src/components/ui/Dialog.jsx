import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';
import Overlay from './Overlay';
import Stack from './Stack';

/** Visible while mounted. `actions` holds the props of one or two equal buttons. */
export default function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  actions,
  onClose,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <Overlay onClose={onClose}>
      <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconCircle name={icon} size={64} tone={tone} />
          </View>
          <AppText variant="sectionTitle" role="heading" isCentered>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText tone="secondary" isCentered>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <Stack isRow gap="md">
          {actions.map((action) => (
            <Button key={action.title} isFilling {...action} />
          ))}
        </Stack>
      </View>
    </Overlay>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dialog: {
      width: '92%',
      maxWidth: 340,
      maxHeight: '86%',
      alignSelf: 'center',
      gap: SPACING.xl,
      padding: SPACING.xxl,
      borderRadius: RADIUS.dialog,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: SPACING.sm },
    icon: { alignItems: 'center', marginBottom: SPACING.sm },
  });
