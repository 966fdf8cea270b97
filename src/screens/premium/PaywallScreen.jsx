import { use, useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import PremiumOffer from '../../components/premium/PremiumOffer';
import PurchaseActions from '../../components/premium/PurchaseActions';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { PendingActionContext } from '../../context/PendingActionContext';
import { useToast } from '../../context/ToastContext';
import { selectIsPremium } from '../../store/premium';

/** route.params.feature is set when usePremiumGate opened the screen and has an action pending. */
export default function PaywallScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const pendingActionRef = use(PendingActionContext);
  const isPremium = useSelector(selectIsPremium);
  const showToast = useToast();

  const handleUnlock = useEffectEvent(() => {
    showToast({ message: 'Premium is on.' });
    navigation.goBack();
    if (feature) {
      pendingActionRef.current();
    }
  });

  useEffect(() => {
    if (isPremium) {
      handleUnlock();
    }
  }, [isPremium]);

  return (
    <Screen hasGlow header={<StackHeader hasCloseButton />} footer={<PurchaseActions />}>
      <PremiumOffer feature={feature} />
    </Screen>
  );
}
