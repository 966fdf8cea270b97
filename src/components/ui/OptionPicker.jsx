import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';

/** The platform's picker (a wheel on iOS, a menu on Android) for { value, label } options. */
export default function OptionPicker({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        dropdownIconColor={colors.secondary}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.raised,
      overflow: 'hidden',
    },
    picker: {
      minHeight: 52,
      borderWidth: 0,
      backgroundColor: colors.raised,
      color: colors.text,
      fontSize: 16,
    },
    item: { height: 132, color: colors.text, fontSize: 18 },
  });
