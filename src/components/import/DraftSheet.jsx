import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useListPosesQuery } from '../../store/planEndpoints';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import FileImage from '../ui/FileImage';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

/** The photo stays in view while the poses scroll under it. */
export default function DraftSheet({
  draft,
  title,
  onSelectPose,
  onChangeDate,
  onRemove,
  onClose,
}) {
  const { data: poses = [] } = useListPosesQuery();
  const footer = (
    <Stack isRow gap="md">
      <Button title="Leave out" variant="secondary" isFilling onPress={onRemove} />
      <Button title="Change date" variant="secondary" isFilling onPress={onChangeDate} />
    </Stack>
  );
  return (
    <Sheet title={title} footer={footer} hasList onClose={onClose}>
      <View style={styles.preview}>
        <FileImage uri={draft.thumbnailUri} label={draft.name} />
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.poses}>
        {poses.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={id === draft.pose.poseId}
            onPress={() => onSelectPose({ poseId: id, poseName: name })}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, marginBottom: SPACING.sm },
  scroller: { flexGrow: 0, maxHeight: '40%' },
  poses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
