import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useBackButton } from '../../hooks/useBackButton';
import { selectLockState, unlockApp } from '../../store/privacySlice';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';

/** Covers children while the app is locked. They stay mounted, so no input or session is lost. */
export default function AppLockGate({ children }) {
  const lockState = useSelector(selectLockState);
  const isLocked = lockState !== 'unlocked';
  return (
    <>
      <Stack isFilling collapsable={false} aria-hidden={isLocked}>
        {children}
      </Stack>
      {isLocked && <LockCover isAuthenticating={lockState === 'authenticating'} />}
    </>
  );
}

function LockCover({ isAuthenticating }) {
  const dispatch = useDispatch();

  // Consumes the back button, which would otherwise navigate under the cover.
  useBackButton(() => {});
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        hasGlow
        footer={
          <Button
            title="Unlock"
            icon="lock-open-outline"
            isBusy={isAuthenticating}
            onPress={() => dispatch(unlockApp())}
          />
        }
      >
        <EmptyState
          icon="lock-closed"
          title="Quarter Turn is locked"
          message="Unlock to see your photos and numbers."
        />
      </Screen>
    </View>
  );
}
