import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

/** A label in the bottom left corner of a photo. */
export default function PhotoTag({ title, icon, isHighlighted = false }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.tag, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} size={13} tone="white" />}
      <AppText
        variant="tab"
        tone="white"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tag: {
      position: 'absolute',
      left: 5,
      bottom: 5,
      maxWidth: '92%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 6,
      paddingVertical: 3,
      borderRadius: 6,
      backgroundColor: colors.photoTag,
    },
    highlighted: { backgroundColor: colors.primarySolid },
    title: { flexShrink: 1 },
  });
