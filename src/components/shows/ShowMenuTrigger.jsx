import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatShowDetails } from '../../domain/shows';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowSummary } from '../../hooks/useShowSummary';
import {
  useActivateShowMutation,
  useRemoveShowMutation,
  useSetShowArchivedMutation,
} from '../../store/showEndpoints';
import ConfirmDialog from '../ui/ConfirmDialog';
import MenuSheet from '../ui/MenuSheet';
import Touchable from '../ui/Touchable';

/** Makes children a button that opens the show's actions. */
export default function ShowMenuTrigger({ show, children }) {
  const navigation = useNavigation();
  const summary = useShowSummary(show);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [activateShow] = useActivateShowMutation();
  const [setShowArchived] = useSetShowArchivedMutation();
  const [removeShow] = useRemoveShowMutation();

  const [handleActivate] = useAsyncAction(
    () => activateShow(show.id).unwrap(),
    'Couldn’t switch shows. Try again.',
  );
  const [handleArchive] = useAsyncAction(
    () => setShowArchived({ showId: show.id, archived: !show.archived }).unwrap(),
    'Couldn’t move the show. Try again.',
  );
  const [handleDelete, isDeleting] = useAsyncAction(async () => {
    await removeShow(show.id).unwrap();
    setIsConfirming(false);
  }, 'Couldn’t delete the show. Try again.');

  const menuItems = [
    !show.isActive && {
      icon: 'checkmark-circle-outline',
      title: 'Set active',
      onPress: handleActivate,
    },
    {
      icon: 'images-outline',
      title: 'View check-ins',
      onPress: () => navigation.popTo('Tabs', { screen: 'Library', params: { showId: show.id } }),
    },
    {
      icon: 'create-outline',
      title: 'Edit',
      onPress: () => navigation.navigate('ShowForm', { show }),
    },
    {
      icon: 'archive-outline',
      title: show.archived ? 'Unarchive' : 'Archive',
      onPress: handleArchive,
    },
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: 'Delete show',
      onPress: () => setIsConfirming(true),
    },
  ];
  const contents = summary
    ? `${formatCount(summary.checkInCount, 'check-in')} and ${formatCount(summary.photoCount, 'photo')}`
    : 'its check-ins and photos';

  return (
    <>
      <Touchable
        label={[show.name, formatShowDetails(show), summary?.text].filter(Boolean).join(', ')}
        onPress={() => setIsMenuOpen(true)}
      >
        {children}
      </Touchable>
      {isMenuOpen && (
        <MenuSheet title={show.name} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${show.name}”?`}
          message={`This deletes ${contents} and can’t be undone. Your numbers are kept.`}
          isBusy={isDeleting}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
