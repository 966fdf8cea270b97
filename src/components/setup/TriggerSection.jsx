import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { TRIGGER_OPTIONS } from '../../data/triggers';
import { DEFAULT_VOICE_PHRASE } from '../../domain/voicePhrase';
import { useSettings } from '../../hooks/useSettings';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import SectionLabel from '../ui/SectionLabel';
import SegmentedControl from '../ui/SegmentedControl';
import Stack from '../ui/Stack';
import TextButton from '../ui/TextButton';
import VoiceSupportBanner from './VoiceSupportBanner';

export default function TriggerSection({ trigger, onChange }) {
  const navigation = useNavigation();
  const { system } = useServices();
  const { voicePhrase } = useSettings();
  const isVoice = trigger === 'voice';
  const needsLocalPhrase =
    system.getLocale().languageCode !== 'en' && voicePhrase === DEFAULT_VOICE_PHRASE;
  const hints = {
    voice: (
      <>
        Say <AppText variant="bodyStrong">“{voicePhrase}”</AppText> when you’re set.
      </>
    ),
    stillness: 'Hit the pose and hold it to start the count.',
    timer: 'The count starts a few seconds after each call.',
  };

  function handleChangePhrase() {
    navigation.navigate('VoicePhrase');
  }

  return (
    <>
      <SectionLabel title="Start each pose by" />
      <SegmentedControl
        label="Start each pose by"
        options={TRIGGER_OPTIONS}
        value={trigger}
        onChange={onChange}
      />
      <Stack isRow isSpread gap="sm" style={styles.hintRow}>
        <AppText tone="secondary" style={styles.hint}>
          {hints[trigger]}
        </AppText>
        {isVoice && (
          <TextButton title="Change" label="Change voice phrase" onPress={handleChangePhrase} />
        )}
      </Stack>
      {isVoice && <VoiceSupportBanner />}
      {isVoice && needsLocalPhrase && (
        <Banner
          icon="language-outline"
          title="Pick a phrase in your language"
          message="Your phone listens in its own language, not English."
          action={{ title: 'Pick', onPress: handleChangePhrase }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: { minHeight: TOUCH_TARGET_SIZE, marginVertical: -SPACING.md },
  hint: { flexShrink: 1 },
});
