import { useState } from 'react';
import Chip from './Chip';
import OptionSheet from './OptionSheet';

/** A chip that shows the selected option and opens an OptionSheet. */
export default function OptionChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        title={label}
        label={`${title}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
