import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import Icon from './Icon';
import PremiumMark, { PREMIUM_HINT } from './PremiumMark';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  isPlain = false,
  isDisabled = false,
  isLocked = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      accessibilityHint={isLocked ? PREMIUM_HINT : undefined}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.filled]}
    >
      <Icon name={icon} size={22} tone={isPlain ? 'secondary' : 'text'} />
      {isLocked && <PremiumMark isOverlaid />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
    },
    filled: { backgroundColor: colors.raised },
  });
