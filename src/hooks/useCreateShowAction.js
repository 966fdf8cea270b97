import { useNavigation } from '@react-navigation/native';
import { usePremiumGate } from './usePremiumGate';

/** Returns the isLocked and onPress props of a button that opens the new show form. */
export function useCreateShowAction() {
  const navigation = useNavigation();
  const { isLocked, runGated } = usePremiumGate('show');
  return { isLocked, onPress: () => runGated(() => navigation.navigate('ShowForm')) };
}
