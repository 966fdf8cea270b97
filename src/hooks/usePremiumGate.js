import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useSelector } from 'react-redux';
import { PendingActionContext } from '../context/PendingActionContext';
import { isFeatureAllowed } from '../domain/entitlement';
import { selectIsPremium } from '../store/premium';
import { useListShowsQuery } from '../store/showEndpoints';
import { useSettings } from './useSettings';

/**
 * Gates one feature of isFeatureAllowed. runGated(action) calls action now or, when the feature is
 * locked, opens the paywall and calls it after a purchase.
 */
export function usePremiumGate(feature) {
  const navigation = useNavigation();
  const pendingActionRef = use(PendingActionContext);
  const isPremium = useSelector(selectIsPremium);
  const { freeCheckInsUsed } = useSettings();
  const { data: shows } = useListShowsQuery(undefined, { skip: feature !== 'show' });
  const isLocked = !isFeatureAllowed(feature, {
    isPremium,
    freeCheckInsUsed,
    showCount: shows?.length,
  });

  function runGated(action) {
    if (isLocked) {
      pendingActionRef.current = action;
      navigation.navigate('Paywall', { feature });
    } else {
      action();
    }
  }

  return { isLocked, runGated };
}
