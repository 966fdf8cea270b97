import { useState } from 'react';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import OptionSheet from '../ui/OptionSheet';
import Row from '../ui/Row';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Match my phone', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export default function AppearanceRow() {
  const { appearance } = useSettings();
  const saveSettings = useSaveSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = APPEARANCE_OPTIONS.find((option) => option.value === appearance);
  return (
    <>
      <Row
        icon="contrast-outline"
        title="Appearance"
        caption={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => saveSettings({ appearance: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
