import { formatShortDate } from '../domain/dates';
import { formatWeight } from '../domain/measurements';
import { formatPrepStage } from '../domain/prep';
import { joinDetails } from '../domain/text';
import { useCurrentDate } from './useCurrentDate';
import { useSettings } from './useSettings';

/** Returns getCaption(checkInOrKeeper), which gives { title: '12 weeks out', detail: 'Jan 8 · 88.6 kg' }. */
export function useCheckInCaption() {
  const currentDate = useCurrentDate();
  const { units } = useSettings();

  return function getCaption({ show, localDate, weight }) {
    return {
      title: formatPrepStage(show, localDate),
      detail: joinDetails(formatShortDate(localDate, currentDate), formatWeight(weight, units)),
    };
  };
}
