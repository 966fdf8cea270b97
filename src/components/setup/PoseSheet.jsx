import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { POSE_NAME_MAX_LENGTH } from '../../constants/limits';
import { CUSTOM_POSE_SCHEMA } from '../../domain/formSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFindOrCreatePoseMutation, useListPosesQuery } from '../../store/planEndpoints';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import QueryFallback, { hasLoaded } from '../ui/QueryFallback';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';
import PoseIllustration from './PoseIllustration';

/** Offers the whole catalog and a custom name. Closes, then calls onSelect({ poseId, poseName }). */
export default function PoseSheet({ title, division, onSelect, onClose }) {
  const posesQuery = useListPosesQuery();

  function selectPose(pose) {
    onClose();
    onSelect({ poseId: pose.id, poseName: pose.name });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <CustomPoseForm onCreate={selectPose} />
      <SectionLabel title="All poses" />
      {hasLoaded(posesQuery) ? (
        <RowGroup>
          {posesQuery.data.map((pose) => (
            <Row
              key={pose.id}
              leading={<PoseIllustration poseId={pose.id} division={division} height={40} />}
              title={pose.name}
              trailing={<Icon name="add" size={22} tone="accent" />}
              onPress={() => selectPose(pose)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback queries={[posesQuery]} />
      )}
    </Sheet>
  );
}

function CustomPoseForm({ onCreate }) {
  const [findOrCreatePose] = useFindOrCreatePoseMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(CUSTOM_POSE_SCHEMA),
    defaultValues: { name: '' },
  });
  const [handleAdd, isAdding] = useAsyncAction(
    handleSubmit(async ({ name }) => onCreate(await findOrCreatePose(name).unwrap())),
    'Couldn’t add the pose. Try again.',
  );
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Your own pose"
        placeholder="Pose name"
        maxLength={POSE_NAME_MAX_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => handleAdd()}
      />
      <Button title="Add my pose" variant="secondary" isBusy={isAdding} onPress={handleAdd} />
    </>
  );
}
