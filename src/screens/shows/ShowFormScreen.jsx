import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import ShowFields from '../../components/shows/ShowFields';
import Button from '../../components/ui/Button';
import DiscardDialog from '../../components/ui/DiscardDialog';
import OptionPicker from '../../components/ui/OptionPicker';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionLabel from '../../components/ui/SectionLabel';
import StackHeader from '../../components/ui/StackHeader';
import SwitchRow from '../../components/ui/SwitchRow';
import { DIVISIONS } from '../../data/divisions';
import { SHOW_SCHEMA } from '../../domain/formSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  useCreateShowMutation,
  useEditShowMutation,
  useGetActiveShowQuery,
} from '../../store/showEndpoints';

const DIVISION_OPTIONS = DIVISIONS.map(({ id, name }) => ({ value: id, label: name }));

/** Edits route.params.show or, without it, creates a show. */
export default function ShowFormScreen({ navigation, route }) {
  const show = route.params?.show;
  const currentDate = useCurrentDate();
  const { data: activeShow } = useGetActiveShowQuery();
  const [createShow] = useCreateShowMutation();
  const [editShow] = useEditShowMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(SHOW_SCHEMA),
    defaultValues: show ?? {
      name: '',
      division: activeShow?.division ?? DIVISIONS[0].id,
      showDate: null,
      prepStartDate: currentDate,
      isActive: true,
    },
  });
  const { field: divisionField } = useController({ control, name: 'division' });
  const { field: isActiveField } = useController({ control, name: 'isActive' });
  const discardGuard = useDiscardGuard(formState.isDirty);

  const [handleSave, isSaving] = useAsyncAction(
    handleSubmit(async (values) => {
      const saveShow = show ? editShow : createShow;
      await saveShow(values).unwrap();
      discardGuard.allowExit();
      navigation.goBack();
    }),
    'Couldn’t save the show. Try again.',
  );

  return (
    <Screen
      header={<StackHeader title={show ? 'Edit show' : 'New show'} />}
      footer={<Button title="Save" icon="checkmark" isBusy={isSaving} onPress={handleSave} />}
    >
      <ShowFields control={control}>
        <SectionLabel title="Division" />
        <OptionPicker
          label="Division"
          options={DIVISION_OPTIONS}
          value={divisionField.value}
          onChange={divisionField.onChange}
        />
      </ShowFields>
      {!show && activeShow && (
        <RowGroup>
          <SwitchRow
            title="Make it my active show"
            isOn={isActiveField.value}
            onChange={isActiveField.onChange}
          />
        </RowGroup>
      )}
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
