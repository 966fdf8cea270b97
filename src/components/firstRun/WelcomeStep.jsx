import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { APP_ICON_IMAGE, LINEUP_IMAGE } from '../../data/artwork';
import RestoreButton from '../backup/RestoreButton';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Screen from '../ui/Screen';
import Stack from '../ui/Stack';

export default function WelcomeStep({ onContinue }) {
  return (
    <Screen
      hasGlow
      footer={
        <>
          <Button title="Get started" onPress={onContinue} />
          <RestoreButton />
        </>
      }
    >
      <Stack isRow gap="sm" style={styles.brand}>
        <Image source={APP_ICON_IMAGE} style={styles.icon} />
        <AppText variant="pushedTitle">Quarter Turn</AppText>
      </Stack>
      <Image source={LINEUP_IMAGE} contentFit="contain" style={styles.lineup} />
      <AppText variant="screenTitle" role="heading" isCentered>
        Check in hands-free
      </AppText>
      <RowGroup>
        <Row
          icon="mic-outline"
          title="We call every pose"
          caption="Stand your phone up, step back and pose."
        />
        <Row
          icon="git-compare-outline"
          title="See what changed"
          caption="Aligned photos and weekly numbers."
        />
        <Row
          icon="lock-closed-outline"
          title="Stays on this phone"
          caption="No account, no cloud. A backup file you make is the only other copy."
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignSelf: 'center', marginTop: SPACING.sm },
  icon: { width: 32, height: 32 },
  lineup: { flexGrow: 1, minHeight: 120 },
});
