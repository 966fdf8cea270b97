import { formatSlotName } from '../../domain/poses';
import TextButton from '../ui/TextButton';

export default function RetakeButton({ slot, onRetake }) {
  const title = slot.shots.length > 0 ? 'Retake' : 'Take';
  return (
    <TextButton
      title={title}
      label={`${title} ${formatSlotName(slot)}`}
      onPress={() => onRetake(slot.orderIndex)}
    />
  );
}
