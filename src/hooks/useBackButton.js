import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** Calls onBack instead of navigating when Android's back button is pressed. */
export function useBackButton(onBack, isEnabled = true) {
  const { system } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    return isEnabled ? system.subscribeToBackButton(() => handleBack()) : undefined;
  }, [system, isEnabled]);
}
