import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { getBillingNotice } from '../../domain/billingText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { restorePremium } from '../../store/premium';
import Row from '../ui/Row';

export default function RestorePurchasesRow() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [handleRestore, isRestoring] = useAsyncAction(async () => {
    const result = await dispatch(restorePremium());
    if (result.premium) {
      showToast({ message: 'Premium is on.' });
    } else if (result.reason !== 'cancelled') {
      showToast({ message: getBillingNotice(result).message, tone: 'danger' });
    }
  }, 'Couldn’t restore your purchases. Try again.');

  return (
    <Row
      icon="receipt-outline"
      title="Restore purchases"
      caption={isRestoring ? 'Asking the store…' : 'If you already subscribe'}
      onPress={handleRestore}
    />
  );
}
