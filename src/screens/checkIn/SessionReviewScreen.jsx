import SessionShareButtons from '../../components/coach/SessionShareButtons';
import CheckInFallback from '../../components/library/CheckInFallback';
import CheckInFields from '../../components/review/CheckInFields';
import ShotReview from '../../components/review/ShotReview';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import DiscardDialog from '../../components/ui/DiscardDialog';
import { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import StackHeader from '../../components/ui/StackHeader';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { formatPrepStage } from '../../domain/prep';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCheckInForm } from '../../hooks/useCheckInForm';

export default function SessionReviewScreen({ navigation, route }) {
  const { haptics, logger } = useServices();
  const showToast = useToast();
  const { checkIn, control, metrics, queries, discardDialogProps, submitCheckIn } = useCheckInForm(
    route.params.checkInId,
  );

  const [handleSave, isSaving] = useAsyncAction(async (shareCheckIn) => {
    if (await submitCheckIn()) {
      haptics.playSuccess().catch(logger.logError);
      showToast({ message: 'Check-in saved.' });
      navigation.goBack();
      shareCheckIn?.(checkIn.id);
    }
  }, 'Couldn’t save. Your photos are kept, so try again.');

  if (!checkIn || !hasLoaded(...queries)) {
    return <CheckInFallback title="Session review" checkIn={checkIn} queries={queries} />;
  }

  const header = (
    <StackHeader title="Session review" hasCloseButton>
      <Badge title={formatPrepStage(checkIn.show, checkIn.localDate)} />
    </StackHeader>
  );
  const footer = (
    <Stack isRow gap="sm">
      <Button title="Save" icon="checkmark" isFilling isBusy={isSaving} onPress={handleSave} />
      <SessionShareButtons onShare={handleSave} />
    </Stack>
  );
  return (
    <Screen header={header} footer={footer}>
      <CheckInFields control={control} metrics={metrics} />
      <ShotReview checkIn={checkIn} />
      <DiscardDialog
        message="Your photos wait on Home, but the numbers and note you typed aren’t saved."
        {...discardDialogProps}
      />
    </Screen>
  );
}
