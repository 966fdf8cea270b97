import { useNavigation } from '@react-navigation/native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import {
  useGetLatestCheckInQuery,
  useGetUnfinishedSessionQuery,
} from '../../store/checkInEndpoints';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import LastCheckInCard from './LastCheckInCard';
import UnfinishedSessionCard from './UnfinishedSessionCard';
import WeightCard from './WeightCard';

/** Home below the countdown: the next check-in, then children, the weight and the last check-in. */
export default function CheckInSection({ show, children }) {
  const navigation = useNavigation();
  const gate = usePremiumGate('checkIn');
  const latestQuery = useGetLatestCheckInQuery(show.id);
  const unfinishedQuery = useGetUnfinishedSessionQuery();

  function handleStart() {
    gate.runGated(() => navigation.navigate('CheckInSetup', { show }));
  }

  if (!hasLoaded(latestQuery, unfinishedQuery)) {
    return <QueryFallback queries={[latestQuery, unfinishedQuery]} />;
  }
  return (
    <>
      {unfinishedQuery.data ? (
        <UnfinishedSessionCard checkIn={unfinishedQuery.data} />
      ) : (
        <Button
          title="Start check-in"
          icon="camera"
          isLocked={gate.isLocked}
          onPress={handleStart}
        />
      )}
      {children}
      {!latestQuery.data && !unfinishedQuery.data && (
        <Card isPadded={false}>
          <EmptyState
            icon="images-outline"
            title="No check-ins yet"
            message="Stand your phone up, step back, and we’ll call each pose for you."
          />
        </Card>
      )}
      <WeightCard />
      {latestQuery.data && (
        <Animated.View key={latestQuery.data.id} entering={FadeInDown.duration(350)}>
          <LastCheckInCard checkIn={latestQuery.data} />
        </Animated.View>
      )}
    </>
  );
}
