import { useState } from 'react';
import { formatShortDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import DateRow from '../ui/DateRow';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** Calls onChange with { fromDate } or { toDate }. */
export default function DateRangeRow({ fromDate, toDate, onChange }) {
  const currentDate = useCurrentDate();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row
        title="Dates"
        value={`${formatShortDate(fromDate, currentDate)} – ${formatShortDate(toDate, currentDate)}`}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <DateRow
            title="From"
            date={fromDate}
            maximumDate={toDate}
            onChange={(date) => onChange({ fromDate: date })}
          />
          <DateRow
            title="To"
            date={toDate}
            minimumDate={fromDate}
            onChange={(date) => onChange({ toDate: date })}
          />
        </>
      )}
    </>
  );
}
