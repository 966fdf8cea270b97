import { useController, useWatch } from 'react-hook-form';
import { SHOW_NAME_MAX_LENGTH } from '../../constants/limits';
import CountdownCard from '../home/CountdownCard';
import DateRow from '../ui/DateRow';
import RowGroup from '../ui/RowGroup';
import TextField from '../ui/TextField';

/** The name and date fields of SHOW_SCHEMA, with a preview. children follow the name field. */
export default function ShowFields({ control, children }) {
  const { field: showDateField } = useController({ control, name: 'showDate' });
  const { field: prepStartField } = useController({ control, name: 'prepStartDate' });
  const division = useWatch({ control, name: 'division' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Show name"
        placeholder="Your show or goal"
        autoCapitalize="words"
        maxLength={SHOW_NAME_MAX_LENGTH}
        returnKeyType="done"
      />
      {children}
      <RowGroup>
        <DateRow
          icon="trophy-outline"
          title="Show date"
          isOptional
          date={showDateField.value}
          onChange={showDateField.onChange}
        />
        <DateRow
          icon="flag-outline"
          title="Prep start"
          date={prepStartField.value}
          onChange={prepStartField.onChange}
        />
      </RowGroup>
      <CountdownCard
        show={{ division, showDate: showDateField.value, prepStartDate: prepStartField.value }}
      />
    </>
  );
}
