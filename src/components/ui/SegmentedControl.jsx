import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** options are { value, label, icon }; icon is optional and names the filled glyph. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'white' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon
                  name={isSelected ? option.icon : `${option.icon}-outline`}
                  size={16}
                  tone={tone}
                />
              )}
              <AppText
                variant="bodyStrong"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.title}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.input,
      backgroundColor: colors.raised,
    },
    target: { flex: 1, paddingVertical: SPACING.xs },
    segment: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      borderRadius: RADIUS.tile,
    },
    selected: { backgroundColor: colors.primarySolid },
    title: { flexShrink: 1 },
  });
