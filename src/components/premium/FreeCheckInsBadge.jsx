import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { formatCount } from '../../domain/text';
import { useFreeCheckInsLeft } from '../../hooks/useFreeCheckInsLeft';
import Badge from '../ui/Badge';
import Touchable from '../ui/Touchable';

export default function FreeCheckInsBadge() {
  const navigation = useNavigation();
  const leftCount = useFreeCheckInsLeft();
  if (leftCount === null) {
    return null;
  }
  const title = formatCount(leftCount, 'free check-in');
  return (
    <Touchable
      label={`${title} left`}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.target}
    >
      <Badge title={title} tone="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', marginVertical: -10 },
});
