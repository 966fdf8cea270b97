import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatWeekdayDate } from '../../domain/dates';
import { formatCount, joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRemoveCheckInMutation } from '../../store/checkInEndpoints';
import PhotoStrip from '../library/PhotoStrip';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

export default function UnfinishedSessionCard({ checkIn }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeCheckIn] = useRemoveCheckInMutation();
  const [handleDiscard, isDiscarding] = useAsyncAction(
    () => removeCheckIn(checkIn.id).unwrap(),
    'Couldn’t discard the check-in. Try again.',
  );

  const keepers = checkIn.photos.filter((photo) => photo.isKeeper);
  const isAbandoned = checkIn.status === 'abandoned';
  const canResume = !isAbandoned && checkIn.nextOrderIndex < checkIn.slots.length;
  const tone = isAbandoned ? 'warning' : 'accent';

  return (
    <Card tone={tone}>
      <Stack isRow gap="md">
        <IconCircle name={isAbandoned ? 'time-outline' : 'pause'} tone={tone} />
        <Stack isFilling>
          <AppText variant="rowTitle">
            {isAbandoned ? 'Unfinished check-in' : 'Check-in in progress'}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {joinDetails(
              `${keepers.length} of ${formatCount(checkIn.slots.length, 'pose')} taken`,
              formatWeekdayDate(checkIn.localDate, currentDate),
            )}
          </AppText>
        </Stack>
      </Stack>
      <PhotoStrip photos={keepers} />
      <Stack isRow gap="md">
        <Button
          title="Discard"
          variant="secondary"
          isFilling
          onPress={() => setIsConfirming(true)}
        />
        {canResume ? (
          <Button
            title="Resume"
            icon="play"
            isFilling
            onPress={() =>
              navigation.navigate('Capture', { checkInId: checkIn.id, isResuming: true })
            }
          />
        ) : (
          <Button
            title="Review & save"
            isFilling
            onPress={() => navigation.navigate('SessionReview', { checkInId: checkIn.id })}
          />
        )}
      </Stack>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this check-in?"
          message={`This deletes ${formatCount(checkIn.photos.length, 'photo')} and can’t be undone.`}
          confirmTitle="Discard"
          isBusy={isDiscarding}
          onConfirm={handleDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
