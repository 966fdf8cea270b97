import Icon from './Icon';
import Row from './Row';

export default function RadioRow({ isSelected, ...rowProps }) {
  const icon = isSelected ? (
    <Icon name="checkmark-circle" size={24} tone="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} tone="secondary" />
  );
  return <Row role="radio" aria-checked={isSelected} trailing={icon} {...rowProps} />;
}
