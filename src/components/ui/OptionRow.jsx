import { useState } from 'react';
import OptionSheet from './OptionSheet';
import Row from './Row';

/** A row that shows the selected option and opens an OptionSheet. */
export default function OptionRow(sheetProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <Row
        title={sheetProps.title}
        value={selectedOption?.label}
        isDisabled={sheetProps.options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
