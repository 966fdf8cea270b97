import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Intercepts the back button and gesture while isDirty is true. Pass dialogProps to DiscardDialog,
 * and call allowExit() after a save, before navigating away.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowExit() {
      isExitAllowedRef.current = true;
    },
    dialogProps: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
}
