import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import PhraseTestDialog from '../../components/settings/PhraseTestDialog';
import VoiceSupportBanner from '../../components/setup/VoiceSupportBanner';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import DiscardDialog from '../../components/ui/DiscardDialog';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import StackHeader from '../../components/ui/StackHeader';
import TextField from '../../components/ui/TextField';
import { VOICE_PHRASE_SCHEMA } from '../../domain/formSchemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';

export default function VoicePhraseScreen({ navigation }) {
  const { voicePhrase } = useSettings();
  const saveSettings = useSaveSettings();
  const [testedPhrase, setTestedPhrase] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(VOICE_PHRASE_SCHEMA),
    defaultValues: { phrase: voicePhrase },
  });
  const discardGuard = useDiscardGuard(formState.isDirty);

  const handleTest = handleSubmit(({ phrase }) => setTestedPhrase(phrase));
  const handleSave = handleSubmit(async ({ phrase }) => {
    if (await saveSettings({ voicePhrase: phrase })) {
      discardGuard.allowExit();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader title="Voice phrase" />}
      footer={
        <Button
          title="Save"
          icon="checkmark"
          isBusy={formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <TextField
        control={control}
        name="phrase"
        label="Your phrase"
        autoCapitalize="none"
        returnKeyType="done"
      />
      <AppText tone="secondary">
        Two or three everyday words in your phone’s language work best. Audio never leaves this
        phone.
      </AppText>
      <VoiceSupportBanner />
      <Button title="Try it" icon="mic-outline" variant="secondary" onPress={handleTest} />
      <SectionLabel title="You can also say" />
      <RowGroup>
        <Row icon="refresh" title="“Retake”" caption="Go back and shoot the last pose again" />
        <Row icon="play-skip-forward-outline" title="“Skip”" caption="Move on to the next pose" />
      </RowGroup>
      {testedPhrase && (
        <PhraseTestDialog phrase={testedPhrase} onClose={() => setTestedPhrase(null)} />
      )}
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
