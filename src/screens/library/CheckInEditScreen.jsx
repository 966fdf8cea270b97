import CheckInFallback from '../../components/library/CheckInFallback';
import CheckInFields from '../../components/review/CheckInFields';
import Button from '../../components/ui/Button';
import DiscardDialog from '../../components/ui/DiscardDialog';
import { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCheckInForm } from '../../hooks/useCheckInForm';

export default function CheckInEditScreen({ navigation, route }) {
  const { checkIn, control, metrics, queries, discardDialogProps, submitCheckIn } = useCheckInForm(
    route.params.checkInId,
  );

  const [handleSave, isSaving] = useAsyncAction(async () => {
    if (await submitCheckIn()) {
      navigation.goBack();
    }
  }, 'Couldn’t save your changes. Try again.');

  if (!checkIn || !hasLoaded(...queries)) {
    return <CheckInFallback title="Edit check-in" checkIn={checkIn} queries={queries} />;
  }
  return (
    <Screen
      header={<StackHeader title="Edit check-in" />}
      footer={<Button title="Save" icon="checkmark" isBusy={isSaving} onPress={handleSave} />}
    >
      <CheckInFields control={control} metrics={metrics} isExpanded />
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
