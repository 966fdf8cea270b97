import { useSelector } from 'react-redux';
import { selectCurrentDate } from '../store/lifecycleSlice';

/** Returns today's local date. It updates at midnight and on foreground. */
export function useCurrentDate() {
  return useSelector(selectCurrentDate);
}
