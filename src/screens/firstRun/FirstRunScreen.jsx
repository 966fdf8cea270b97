import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import DivisionStep from '../../components/firstRun/DivisionStep';
import UnitsStep from '../../components/firstRun/UnitsStep';
import WelcomeStep from '../../components/firstRun/WelcomeStep';
import ShowFields from '../../components/shows/ShowFields';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import ProgressBar from '../../components/ui/ProgressBar';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import TabHeader from '../../components/ui/TabHeader';
import { useServices } from '../../context/ServicesContext';
import { SHOW_SCHEMA } from '../../domain/formSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { applySettings, updateSettings } from '../../store/settingsSlice';
import { useCreateShowMutation } from '../../store/showEndpoints';

const STEPS = [
  {
    title: 'Pick your division',
    subtitle: 'We’ll call its mandatory poses, in stage order.',
    fieldName: 'division',
    Fields: DivisionStep,
  },
  {
    title: 'Name your show',
    subtitle: 'Add the date and we’ll count the weeks out.',
    fieldName: 'name',
    Fields: ShowFields,
  },
  {
    title: 'Choose your units',
    subtitle: 'You can switch any time in Settings.',
    fieldName: 'units',
    Fields: UnitsStep,
  },
];

export default function FirstRunScreen() {
  const dispatch = useDispatch();
  const { system } = useServices();
  const currentDate = useCurrentDate();
  const [createShow] = useCreateShowMutation();
  // Step 0 is the welcome.
  const [stepNumber, setStepNumber] = useState(0);
  const { control, handleSubmit, trigger } = useForm({
    resolver: yupResolver(SHOW_SCHEMA),
    mode: 'onChange',
    defaultValues: {
      division: null,
      name: '',
      showDate: null,
      prepStartDate: currentDate,
      units: system.getLocale().measurementSystem === 'us' ? 'imperial' : 'metric',
    },
  });
  const division = useWatch({ control, name: 'division' });

  const [handleFinish, isFinishing] = useAsyncAction(
    handleSubmit(async ({ units, ...show }) => {
      await dispatch(updateSettings({ units }));
      await createShow(show).unwrap();
      await dispatch(applySettings({ hasCompletedFirstRun: true }));
    }),
    'Couldn’t create your show. Check your free space and try again.',
  );

  function handleBack() {
    setStepNumber(stepNumber - 1);
  }

  useBackButton(handleBack, stepNumber > 0);

  if (stepNumber === 0) {
    return <WelcomeStep onContinue={() => setStepNumber(1)} />;
  }

  const { title, subtitle, fieldName, Fields } = STEPS[stepNumber - 1];

  async function handleContinue() {
    if (await trigger(fieldName)) {
      setStepNumber(stepNumber + 1);
    }
  }

  const header = (
    <Stack isRow gap="md">
      <IconButton icon="arrow-back" label="Go back" onPress={handleBack} />
      <Stack isFilling>
        <ProgressBar label="Setup progress" progress={stepNumber / STEPS.length} />
      </Stack>
      <AppText variant="captionStrong" tone="secondary" isNumeric>
        {stepNumber} of {STEPS.length}
      </AppText>
    </Stack>
  );
  const footer =
    stepNumber === STEPS.length ? (
      <Button title="Start my prep" isBusy={isFinishing} onPress={handleFinish} />
    ) : (
      <Button title="Continue" isDisabled={!division} onPress={handleContinue} />
    );

  return (
    <Screen hasGlow header={header} footer={footer}>
      <TabHeader title={title} subtitle={subtitle} />
      <Fields control={control} />
    </Screen>
  );
}
