import { useState } from 'react';
import { UNIT_SYSTEM_OPTIONS } from '../../domain/units';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import OptionPicker from '../ui/OptionPicker';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';

export default function UnitsRow() {
  const { units } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = UNIT_SYSTEM_OPTIONS.find((option) => option.value === units);
  return (
    <>
      <Row icon="scale-outline" title="Units" caption={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Units" onClose={() => setIsOpen(false)}>
          <UnitsForm initialUnits={units} onSaved={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function UnitsForm({ initialUnits, onSaved }) {
  const saveSettings = useSaveSettings();
  // The native picker reverts its selection unless the value prop follows in the same render.
  const [units, setUnits] = useState(initialUnits);

  async function handleSave() {
    if (await saveSettings({ units })) {
      onSaved();
    }
  }

  return (
    <>
      <OptionPicker
        label="Unit system"
        options={UNIT_SYSTEM_OPTIONS}
        value={units}
        onChange={setUnits}
      />
      <AppText tone="secondary">
        Your entries keep the value you typed, so you can switch back any time.
      </AppText>
      <Button title="Save" onPress={handleSave} />
    </>
  );
}
