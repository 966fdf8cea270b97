import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  pressedStyle = styles.pressed,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
