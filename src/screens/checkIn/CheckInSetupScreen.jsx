import { useEffect, useState } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import BeginBlockedDialog from '../../components/setup/BeginBlockedDialog';
import ShotOptions from '../../components/setup/ShotOptions';
import SlotList from '../../components/setup/SlotList';
import TriggerSection from '../../components/setup/TriggerSection';
import Button from '../../components/ui/Button';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { getEnabledSlots } from '../../domain/sessionPlan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { beginCheckIn } from '../../store/capture/sessionThunks';
import { useGetPlanQuery, useUpdatePlanMutation } from '../../store/planEndpoints';

export default function CheckInSetupScreen({ navigation, route }) {
  const { show } = route.params;
  const dispatch = useDispatch();
  const { logger, speech } = useServices();
  const showToast = useToast();
  const scrollRef = useAnimatedRef();
  const planQuery = useGetPlanQuery(show.id);
  const plan = planQuery.data;
  const [updatePlan] = useUpdatePlanMutation();
  const [blockedReason, setBlockedReason] = useState(null);

  useEffect(() => {
    speech.prepareOutput().catch(logger.logError);
  }, [logger, speech]);

  async function handlePlanChange(changes) {
    const { error } = await updatePlan({ showId: show.id, changes });
    if (error) {
      showToast({ message: 'Couldn’t save that change. Try again.', tone: 'danger' });
    }
  }

  const [handleBegin, isBeginning] = useAsyncAction(async () => {
    const result = await dispatch(beginCheckIn(plan));
    if (result.blockedReason) {
      setBlockedReason(result.blockedReason);
    } else {
      navigation.replace('Capture', { checkInId: result.checkInId });
    }
  }, 'Couldn’t begin the check-in. Try again.');

  function handleUseTimer() {
    setBlockedReason(null);
    handlePlanChange({ trigger: 'timer' });
  }

  const header = <StackHeader title="Check-in setup" />;
  if (!hasLoaded(planQuery)) {
    return (
      <Screen header={header} scrollRef={scrollRef}>
        <QueryFallback queries={[planQuery]} />
      </Screen>
    );
  }

  const footer =
    getEnabledSlots(plan).length > 0 ? (
      <Button title="Begin" icon="play" isBusy={isBeginning} onPress={handleBegin} />
    ) : (
      <Button title="Turn on a pose to begin" isDisabled />
    );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <TriggerSection
        trigger={plan.trigger}
        onChange={(trigger) => handlePlanChange({ trigger })}
      />
      <ShotOptions plan={plan} onChange={handlePlanChange} />
      <SlotList
        plan={plan}
        division={show.division}
        scrollRef={scrollRef}
        onChange={(slots) => handlePlanChange({ slots })}
      />
      {blockedReason && (
        <BeginBlockedDialog
          reason={blockedReason}
          onUseTimer={handleUseTimer}
          onClose={() => setBlockedReason(null)}
        />
      )}
    </Screen>
  );
}
