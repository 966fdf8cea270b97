import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

export default function LegalText({ sections }) {
  return (
    <RowGroup>
      {sections.map(({ heading, text }) => (
        <Row key={heading} title={heading} caption={text} />
      ))}
    </RowGroup>
  );
}
