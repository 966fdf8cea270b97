import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function TextButton({
  title,
  label = title,
  icon,
  tone = 'accent',
  isDisabled = false,
  onPress,
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
