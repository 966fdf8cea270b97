import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTextField } from '../../hooks/useTextField';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import Card from './Card';
import FieldError from './FieldError';
import Stack from './Stack';

/** A decimal input for the react-hook-form field `name`. The input covers the whole card. */
export default function NumberField({ control, name, label, unit }) {
  const { fieldProps, borderStyle, errorMessage } = useTextField(control, name);
  return (
    <Stack gap="xs">
      <Card isPadded={false} style={borderStyle}>
        <View aria-hidden style={styles.captions}>
          <AppText variant="label" tone="secondary" numberOfLines={1}>
            {label}
          </AppText>
          <AppText tone="secondary" style={styles.unit}>
            {unit}
          </AppText>
        </View>
        <AppTextInput
          label={`${label} in ${unit}`}
          inputMode="decimal"
          maxLength={12}
          placeholder="–"
          selectTextOnFocus
          style={styles.input}
          {...fieldProps}
        />
      </Card>
      <FieldError message={errorMessage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  unit: { alignSelf: 'flex-end' },
  input: {
    minHeight: 72,
    paddingTop: 32,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 40,
    fontSize: 24,
    fontWeight: '800',
  },
});
