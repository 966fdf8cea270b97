import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useListPosesQuery } from '../../store/planEndpoints';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import FileImage from '../ui/FileImage';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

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
    <Sheet title={title} footer={footer} onClose={onClose}>
      <View style={styles.preview}>
        <FileImage uri={draft.thumbnailUri} label={draft.name} />
      </View>
      <Stack isRow isWrapping style={styles.poses}>
        {poses.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            isSelected={id === draft.pose.poseId}
            onPress={() => onSelectPose({ poseId: id, poseName: name })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220 },
  poses: { columnGap: SPACING.sm },
});
