import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowSummary } from '../../hooks/useShowSummary';
import { useGetUnfinishedSessionQuery } from '../../store/checkInEndpoints';
import { useRemoveShowMutation } from '../../store/showEndpoints';
import ConfirmDialog from '../ui/ConfirmDialog';

export default function DeleteShowDialog({ show, onClose }) {
  const summary = useShowSummary(show);
  const { data: unfinishedCheckIn } = useGetUnfinishedSessionQuery();
  const [removeShow] = useRemoveShowMutation();

  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await removeShow(show.id).unwrap();
    onClose();
  }, 'Couldn’t delete the show. Try again.');

  const savedText = summary
    ? `${formatCount(summary.checkInCount, 'check-in')} and ${formatCount(summary.photoCount, 'photo')}`
    : 'its check-ins and photos';
  const unfinishedText =
    unfinishedCheckIn?.showId === show.id ? ', plus your unfinished check-in,' : '';
  return (
    <ConfirmDialog
      title={`Delete “${show.name}”?`}
      message={`This deletes ${savedText}${unfinishedText} and can’t be undone. Your numbers are kept.`}
      isBusy={isDeleting}
      onConfirm={handleDelete}
      onCancel={onClose}
    />
  );
}
