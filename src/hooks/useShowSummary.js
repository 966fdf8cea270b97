import { formatShowSummary } from '../domain/shows';
import { useGetShowSummaryQuery } from '../store/showEndpoints';
import { useCurrentDate } from './useCurrentDate';
import { useSettings } from './useSettings';

/** Returns the show's counts, previewPhotos and summary `text`; undefined until loaded. */
export function useShowSummary(show) {
  const currentDate = useCurrentDate();
  const { units } = useSettings();
  const { currentData: summary } = useGetShowSummaryQuery(show);
  return summary && { ...summary, text: formatShowSummary(show, summary, { units, currentDate }) };
}
