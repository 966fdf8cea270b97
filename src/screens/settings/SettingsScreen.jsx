import DataSettings from '../../components/backup/DataSettings';
import CoachSharingRow from '../../components/coach/CoachSharingRow';
import PremiumRow from '../../components/premium/PremiumRow';
import RestorePurchasesRow from '../../components/premium/RestorePurchasesRow';
import AppearanceRow from '../../components/settings/AppearanceRow';
import UnitsRow from '../../components/settings/UnitsRow';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import TabHeader from '../../components/ui/TabHeader';
import { useSettings } from '../../hooks/useSettings';

export default function SettingsScreen({ navigation }) {
  const { voicePhrase } = useSettings();
  return (
    <Screen header={<TabHeader title="Settings" subtitle="Your photos stay on this phone" />}>
      <PremiumRow />
      <SectionLabel title="Check-ins" />
      <RowGroup>
        <UnitsRow />
        <Row
          icon="mic-outline"
          title="Voice phrase"
          caption={`“${voicePhrase}”`}
          onPress={() => navigation.navigate('VoicePhrase')}
        />
        <CoachSharingRow />
      </RowGroup>
      <SectionLabel title="Your data" />
      <DataSettings />
      <SectionLabel title="App" />
      <RowGroup>
        <AppearanceRow />
        <RestorePurchasesRow />
        <Row
          icon="information-circle-outline"
          title="About"
          caption="Version and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
