import { useState } from 'react';
import ComparisonViewer from '../../components/compare/ComparisonViewer';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useFindInitialPairQuery, useGetComparisonQuery } from '../../store/compareEndpoints';

/** route.params is { showId, poseId, slotIndex }, each optional. */
export default function CompareScreen({ navigation, route }) {
  const gate = usePremiumGate('export');
  const [criteria, setCriteria] = useState(route.params);
  const [chosenPhotoIds, setChosenPhotoIds] = useState(null);
  const [isSharing, setIsSharing] = useState(false);
  const pairQuery = useFindInitialPairQuery(criteria);
  const photoIds = chosenPhotoIds ?? pairQuery.data;
  const comparisonQuery = useGetComparisonQuery(photoIds, { skip: !photoIds });

  function handleSelectSlot(nextCriteria) {
    setCriteria(nextCriteria);
    setChosenPhotoIds(null);
  }

  if (!photoIds || !hasLoaded(pairQuery, comparisonQuery)) {
    return (
      <Screen header={<StackHeader title="Compare" />}>
        {photoIds === null ? (
          <EmptyState
            icon="git-compare-outline"
            title="Two photos needed"
            message="Save another check-in, then see what changed."
            action={{
              title: 'Check in from Home',
              icon: 'camera',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        ) : (
          <QueryFallback queries={[pairQuery, comparisonQuery]} />
        )}
      </Screen>
    );
  }

  const header = (
    <StackHeader title="Compare">
      <IconButton
        icon="swap-horizontal"
        label="Swap photos"
        onPress={() => setChosenPhotoIds([photoIds[1], photoIds[0]])}
      />
      <IconButton
        icon="share-outline"
        label="Share comparison"
        isLocked={gate.isLocked}
        onPress={() => gate.runGated(() => setIsSharing(true))}
      />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ComparisonViewer
        comparison={comparisonQuery.data}
        isSharing={isSharing}
        onSelectPair={setChosenPhotoIds}
        onSelectSlot={handleSelectSlot}
        onCloseShare={() => setIsSharing(false)}
      />
    </Screen>
  );
}
