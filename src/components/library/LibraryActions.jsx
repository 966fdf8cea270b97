import { useNavigation } from '@react-navigation/native';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import IconButton from '../ui/IconButton';

/** criteria is the Library's current { showId, poseId, slotIndex }. */
export default function LibraryActions({ criteria }) {
  const navigation = useNavigation();
  const { isLocked, runGated } = usePremiumGate('import');
  return (
    <>
      <IconButton
        icon="git-compare-outline"
        label="Compare"
        onPress={() => navigation.navigate('Compare', criteria)}
      />
      <IconButton
        icon="film-outline"
        label="Timelapse"
        onPress={() => navigation.navigate('Timelapse', criteria)}
      />
      <IconButton
        icon="add"
        label="Import photos"
        isLocked={isLocked}
        onPress={() =>
          runGated(() => navigation.navigate('PhotoImport', { showId: criteria.showId }))
        }
      />
    </>
  );
}
