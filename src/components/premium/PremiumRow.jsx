import { useNavigation } from '@react-navigation/native';
import { FREE_CHECK_IN_COUNT } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFreeCheckInsLeft } from '../../hooks/useFreeCheckInsLeft';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function PremiumRow() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const leftCount = useFreeCheckInsLeft();
  const [handleManage] = useAsyncAction(
    () => billing.openSubscriptionPage(),
    'Couldn’t open the store. Try again.',
  );

  return (
    <RowGroup tone="warning">
      {leftCount === null ? (
        <Row
          icon="diamond"
          tone="warning"
          title="Premium is on"
          caption="Manage your subscription"
          onPress={handleManage}
        />
      ) : (
        <Row
          icon="diamond"
          tone="warning"
          title="Go Premium"
          caption={`${leftCount} of ${FREE_CHECK_IN_COUNT} free check-ins left`}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </RowGroup>
  );
}
