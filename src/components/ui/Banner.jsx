import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Stack from './Stack';
import TextButton from './TextButton';

/** A tinted notice. `action` holds TextButton props. */
export default function Banner({ icon, tone = 'warning', title, message, action }) {
  return (
    <Card tone={tone} aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={24} tone={tone} />
      <Stack isFilling style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {message}
        </AppText>
      </Stack>
      {action && <TextButton {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingVertical: SPACING.md,
  },
  // A wide action moves to a line of its own.
  texts: { minWidth: '58%' },
});
