import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

/** `action` holds Button props. */
export default function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} size={56} tone={tone} />
      <AppText variant="sectionTitle" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  title: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  message: { maxWidth: 310 },
  action: { width: '100%', maxWidth: 260, marginTop: SPACING.xl },
});
