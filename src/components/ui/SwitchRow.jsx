import Row from './Row';
import Toggle from './Toggle';

export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={<Toggle isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
