import RadioRow from './RadioRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** Asks for one of the { value, label, caption, icon } options, and closes on selection. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            icon={option.icon}
            title={option.label}
            caption={option.caption}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
