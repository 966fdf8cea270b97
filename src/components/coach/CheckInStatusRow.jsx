import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSessionSharing } from '../../context/SessionSharingContext';
import { getCheckInStatus } from '../../domain/coachStatus';
import { formatShortDate } from '../../domain/dates';
import { formatPrepStage } from '../../domain/prep';
import { formatCount, joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { dequeueCheckIn } from '../../store/coach/coachThunks';
import Badge from '../ui/Badge';
import MenuSheet from '../ui/MenuSheet';
import PhotoTile from '../ui/PhotoTile';
import Row from '../ui/Row';

export default function CheckInStatusRow({ checkIn, link }) {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const { sendToCoach } = useSessionSharing();
  const { isLocked, runGated } = usePremiumGate('export');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [handleDequeue] = useAsyncAction(
    () => dispatch(dequeueCheckIn(checkIn.id)),
    'Couldn’t change that. Try again.',
  );

  const title = formatPrepStage(checkIn.show, checkIn.localDate);
  const caption = joinDetails(
    formatShortDate(checkIn.localDate, currentDate),
    formatCount(checkIn.photos.length, 'photo'),
  );
  const status = getCheckInStatus(link, checkIn.id);
  const menuItems = link.pendingCheckInIds.includes(checkIn.id)
    ? [
        {
          icon: 'paper-plane-outline',
          title: 'Send now',
          onPress: () => sendToCoach(checkIn.id, { isImmediate: true }),
        },
        {
          icon: 'close-circle-outline',
          tone: 'danger',
          title: 'Don’t send',
          onPress: handleDequeue,
        },
      ]
    : [
        {
          icon: 'paper-plane-outline',
          title: 'Send to coach',
          isLocked,
          onPress: () => runGated(() => sendToCoach(checkIn.id)),
        },
      ];

  return (
    <>
      <Row
        leading={
          checkIn.photos.length > 0 && <PhotoTile photo={checkIn.photos[0]} style={styles.cover} />
        }
        title={title}
        caption={caption}
        label={`${title}, ${caption}, ${status.title}`}
        trailing={<Badge {...status} />}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={joinDetails(title, caption)}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { height: 56, marginVertical: -3 },
});
