import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useTextField } from '../../hooks/useTextField';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldError from './FieldError';
import Stack from './Stack';

/** A labelled text input for the react-hook-form field `name`. */
export default function TextField({ control, name, label, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { fieldProps, borderStyle, errorMessage } = useTextField(control, name);
  return (
    <Stack gap="sm">
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <AppTextInput
        label={label}
        style={[styles.input, inputProps.multiline && styles.multiline, borderStyle]}
        {...fieldProps}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </Stack>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    input: {
      minHeight: 52,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      backgroundColor: colors.raised,
      fontSize: 16,
    },
    multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  });
