import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { ATHLETE_NAME_MAX_LENGTH, COACH_DETAILS_SCHEMA } from '../../domain/coachStatus';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSettings } from '../../hooks/useSettings';
import { commitLinkAction, linkChanged } from '../../store/coach/coachSlice';
import { updateSettings } from '../../store/settingsSlice';
import Button from '../ui/Button';
import DiscardDialog from '../ui/DiscardDialog';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

export default function CoachDetails({ link: { method, email } }) {
  const { athleteName } = useSettings();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row title="Your name" value={athleteName || 'Add'} onPress={() => setIsEditing(true)} />
        {method === 'email' && (
          <Row title="Coach’s e-mail" value={email || 'Add'} onPress={() => setIsEditing(true)} />
        )}
      </RowGroup>
      {isEditing && (
        <DetailsSheet
          defaultValues={{ athleteName, email }}
          hasEmail={method === 'email'}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function DetailsSheet({ defaultValues, hasEmail, onClose }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(COACH_DETAILS_SCHEMA),
    defaultValues,
  });
  const [handleSave, isSaving] = useAsyncAction(
    handleSubmit(async ({ athleteName, email }) => {
      await dispatch(updateSettings({ athleteName }));
      await dispatch(commitLinkAction(linkChanged({ email })));
      onClose();
    }),
    'Couldn’t save your details. Try again.',
  );

  const handleClose = formState.isDirty ? () => setIsConfirming(true) : onClose;

  return (
    <>
      <Sheet title="Your details" onClose={handleClose}>
        <TextField
          control={control}
          name="athleteName"
          label="Your name"
          placeholder="Shown on each check-in"
          autoCapitalize="words"
          maxLength={ATHLETE_NAME_MAX_LENGTH}
        />
        {hasEmail && (
          <TextField
            control={control}
            name="email"
            label="Coach’s e-mail"
            placeholder="coach@example.com"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={254}
          />
        )}
        <Button title="Save" isBusy={isSaving} onPress={handleSave} />
      </Sheet>
      <DiscardDialog
        isVisible={isConfirming}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
