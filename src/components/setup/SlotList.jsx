import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { PLAN_MAX_SLOT_COUNT } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { formatSlotName, getSlotKey } from '../../domain/poses';
import {
  estimateSessionMinutes,
  getEnabledSlots,
  insertSlot,
  moveSlot,
  removeSlot,
  toggleSlot,
} from '../../domain/sessionPlan';
import { formatCount, joinDetails } from '../../domain/text';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import MenuSheet from '../ui/MenuSheet';
import Stack from '../ui/Stack';
import TextButton from '../ui/TextButton';
import PoseSheet from './PoseSheet';
import SlotRow from './SlotRow';

export default function SlotList({ plan, division, scrollRef, onChange }) {
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);
  const [menuIndex, setMenuIndex] = useState(null);
  const { slots } = plan;
  const enabledCount = getEnabledSlots(plan).length;

  function addPose(pose, index) {
    if (slots.length >= PLAN_MAX_SLOT_COUNT) {
      showToast({
        message: `A check-in holds up to ${PLAN_MAX_SLOT_COUNT} poses.`,
        tone: 'danger',
      });
    } else {
      onChange(insertSlot(slots, pose, index));
    }
  }

  function getMenuItems(index) {
    return [
      index > 0 && {
        icon: 'arrow-up',
        title: 'Move up',
        onPress: () => onChange(moveSlot(slots, index, index - 1)),
      },
      index < slots.length - 1 && {
        icon: 'arrow-down',
        title: 'Move down',
        onPress: () => onChange(moveSlot(slots, index, index + 1)),
      },
      {
        icon: 'repeat',
        title: 'Repeat this pose',
        onPress: () => addPose(slots[index], index + 1),
      },
      {
        icon: 'trash-outline',
        tone: 'danger',
        title: 'Remove',
        onPress: () => onChange(removeSlot(slots, index)),
      },
    ];
  }

  return (
    <>
      <Stack isRow isSpread gap="sm" style={styles.heading}>
        <AppText variant="label" tone="secondary" role="heading" style={styles.summary}>
          {joinDetails(
            formatCount(enabledCount, 'pose'),
            enabledCount > 0 && `about ${estimateSessionMinutes(plan)} min`,
          )}
        </AppText>
        <TextButton title="Add pose" icon="add" onPress={() => setIsAdding(true)} />
      </Stack>
      <Card isPadded={false} style={styles.card}>
        <View style={styles.rows}>
          <Sortable.Grid
            data={slots}
            keyExtractor={getSlotKey}
            customHandle
            activeItemScale={1.02}
            dragActivationDelay={0}
            overDrag="none"
            scrollableRef={scrollRef}
            onDragEnd={({ data }) => onChange(data)}
            renderItem={({ item, index }) => (
              <SlotRow
                slot={item}
                division={division}
                onToggle={() => onChange(toggleSlot(slots, item))}
                onOpenMenu={() => setMenuIndex(index)}
              />
            )}
          />
        </View>
      </Card>
      {isAdding && (
        <PoseSheet
          title="Add pose"
          division={division}
          onSelect={addPose}
          onClose={() => setIsAdding(false)}
        />
      )}
      {menuIndex !== null && (
        <MenuSheet
          title={formatSlotName(slots[menuIndex])}
          items={getMenuItems(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  summary: { flexShrink: 1 },
  card: { overflow: 'hidden' },
  // Clips the first row's top border.
  rows: { marginTop: -1 },
});
