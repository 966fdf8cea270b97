import { useSelector } from 'react-redux';
import { countFreeCheckInsLeft } from '../domain/entitlement';
import { selectIsPremium } from '../store/premium';
import { useSettings } from './useSettings';

/** Returns null for a subscriber. */
export function useFreeCheckInsLeft() {
  const isPremium = useSelector(selectIsPremium);
  const { freeCheckInsUsed } = useSettings();
  return isPremium ? null : countFreeCheckInsLeft(freeCheckInsUsed);
}
