import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';

/** A title with a detail and a chevron on the right, for the inside of a Touchable. */
export default function LinkHeading({ title, detail, variant = 'rowTitle' }) {
  return (
    <Stack isRow gap="xs">
      <AppText variant={variant}>{title}</AppText>
      <AppText variant="caption" tone="secondary" style={styles.detail}>
        {detail}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1, textAlign: 'right' },
});
