import { useSessionSharing } from '../../context/SessionSharingContext';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import Button from '../ui/Button';

/** Export session and Send to coach. Past the premium gate, each calls onShare(shareCheckIn). */
export default function SessionShareButtons({ onShare }) {
  const { exportSession, sendToCoach } = useSessionSharing();
  const { isLocked, runGated } = usePremiumGate('export');
  return (
    <>
      <Button
        icon="share-outline"
        label="Export session"
        variant="secondary"
        isLocked={isLocked}
        onPress={() => runGated(() => onShare(exportSession))}
      />
      <Button
        icon="paper-plane-outline"
        label="Send to coach"
        variant="secondary"
        isLocked={isLocked}
        onPress={() => runGated(() => onShare(sendToCoach))}
      />
    </>
  );
}
