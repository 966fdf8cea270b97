import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import LegalText from '../../components/settings/LegalText';
import AppText from '../../components/ui/AppText';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import Stack from '../../components/ui/Stack';
import StackHeader from '../../components/ui/StackHeader';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { APP_ICON_IMAGE } from '../../data/artwork';
import { PRIVACY_STATEMENT } from '../../data/legalTexts';

export default function AboutScreen() {
  const { system } = useServices();
  return (
    <Screen header={<StackHeader title="About" />}>
      <Stack style={styles.brand}>
        <Image source={APP_ICON_IMAGE} style={styles.icon} />
        <AppText variant="screenTitle">Quarter Turn</AppText>
        <AppText tone="secondary">Version {system.getAppVersion()}</AppText>
      </Stack>
      <SectionLabel title={PRIVACY_STATEMENT.title} />
      <LegalText sections={PRIVACY_STATEMENT.sections} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACING.lg },
  icon: { width: 80, height: 80, marginBottom: SPACING.md },
});
