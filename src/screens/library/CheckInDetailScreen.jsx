import { useState } from 'react';
import SessionShareButtons from '../../components/coach/SessionShareButtons';
import CheckInFallback from '../../components/library/CheckInFallback';
import CheckInPhotoGrid from '../../components/library/CheckInPhotoGrid';
import CheckInSummaryCard from '../../components/library/CheckInSummaryCard';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import Stack from '../../components/ui/Stack';
import StackHeader from '../../components/ui/StackHeader';
import { formatPrepStage } from '../../domain/prep';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetCheckInQuery, useRemoveCheckInMutation } from '../../store/checkInEndpoints';
import {
  useListMeasurementsOnDateQuery,
  useListMetricsQuery,
} from '../../store/measurementEndpoints';

export default function CheckInDetailScreen({ navigation, route }) {
  const { checkInId } = route.params;
  const checkInQuery = useGetCheckInQuery(checkInId);
  const checkIn = checkInQuery.data;
  const metricsQuery = useListMetricsQuery();
  const measurementsQuery = useListMeasurementsOnDateQuery(checkIn?.localDate, { skip: !checkIn });
  const queries = [checkInQuery, metricsQuery, measurementsQuery];
  const [removeCheckIn] = useRemoveCheckInMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await removeCheckIn(checkInId).unwrap();
    navigation.goBack();
  }, 'Couldn’t delete the check-in. Try again.');

  function handleCompare() {
    const { poseId, slotIndex } = checkIn.photos[0] ?? {};
    navigation.navigate('Compare', { showId: checkIn.showId, poseId, slotIndex });
  }

  if (!checkIn || !hasLoaded(...queries)) {
    return <CheckInFallback title="Check-in" checkIn={checkIn} queries={queries} />;
  }

  const photoCountText = formatCount(checkIn.photos.length, 'photo');
  const header = (
    <StackHeader title={formatPrepStage(checkIn.show, checkIn.localDate)}>
      <IconButton
        icon="trash-outline"
        label="Delete check-in"
        onPress={() => setIsConfirming(true)}
      />
    </StackHeader>
  );
  const footer = (
    <Stack isRow gap="sm">
      <Button title="Compare" icon="git-compare-outline" isFilling onPress={handleCompare} />
      <SessionShareButtons onShare={(shareCheckIn) => shareCheckIn(checkInId)} />
    </Stack>
  );
  return (
    <Screen header={header} footer={footer}>
      <CheckInSummaryCard
        checkIn={checkIn}
        metrics={metricsQuery.data}
        measurements={measurementsQuery.data}
        onEdit={() => navigation.navigate('CheckInEdit', { checkInId })}
      />
      <SectionLabel title={photoCountText} />
      <CheckInPhotoGrid photos={checkIn.photos} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this check-in?"
          message={`This deletes ${photoCountText} and can’t be undone. Your numbers are kept.`}
          isBusy={isDeleting}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
