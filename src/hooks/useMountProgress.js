import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a shared value that goes from 0 to 1 after mounting; at once under reduced motion. */
export function useMountProgress(durationMs) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs }));
  }, [durationMs, progress]);

  return progress;
}
