import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTheme } from '../context/ThemeContext';

/** Binds a text input to a react-hook-form field. borderStyle shows focus and errors. */
export function useTextField(control, name) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return {
    errorMessage: fieldState.error?.message,
    borderStyle: { borderColor: fieldState.error ? colors.danger : validBorderColor },
    fieldProps: {
      ref: field.ref,
      value: field.value ?? '',
      onChangeText: field.onChange,
      onFocus: () => setIsFocused(true),
      onBlur() {
        setIsFocused(false);
        field.onBlur();
      },
    },
  };
}
