import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** `items` holds Row props; falsy entries are skipped. The sheet closes before onPress runs. */
export default function MenuSheet({ title, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.filter(Boolean).map((item) => (
          <Row key={item.title} trailing={null} {...item} onPress={() => selectItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
