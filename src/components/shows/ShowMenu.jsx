import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useActivateShowMutation, useSetShowArchivedMutation } from '../../store/showEndpoints';
import MenuSheet from '../ui/MenuSheet';

export default function ShowMenu({ show, onDelete, onClose }) {
  const navigation = useNavigation();
  const [activateShow] = useActivateShowMutation();
  const [setShowArchived] = useSetShowArchivedMutation();

  const [handleActivate] = useAsyncAction(
    () => activateShow(show.id).unwrap(),
    'Couldn’t switch shows. Try again.',
  );
  const [handleArchive] = useAsyncAction(
    () => setShowArchived({ showId: show.id, archived: !show.archived }).unwrap(),
    'Couldn’t move the show. Try again.',
  );

  const items = [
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
    { icon: 'trash-outline', tone: 'danger', title: 'Delete show', onPress: onDelete },
  ];
  return <MenuSheet title={show.name} items={items} onClose={onClose} />;
}
