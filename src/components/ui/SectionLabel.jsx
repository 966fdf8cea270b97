import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';

export default function SectionLabel({ title }) {
  return (
    <AppText variant="label" tone="secondary" role="heading" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
