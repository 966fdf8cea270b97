import { useDispatch } from 'react-redux';
import { useGetCheckInQuery } from '../store/checkInEndpoints';
import { saveCheckIn } from '../store/saveCheckIn';
import { useMeasurementForm } from './useMeasurementForm';

/** useMeasurementForm for a check-in. submitCheckIn() resolves to false when a field is invalid. */
export function useCheckInForm(checkInId) {
  const dispatch = useDispatch();
  const checkInQuery = useGetCheckInQuery(checkInId);
  const checkIn = checkInQuery.data;
  const { queries, submitForm, ...form } = useMeasurementForm({
    date: checkIn?.localDate,
    note: checkIn?.note,
  });

  return {
    ...form,
    checkIn,
    queries: [checkInQuery, ...queries],
    submitCheckIn: () => submitForm((changes) => dispatch(saveCheckIn({ checkInId, ...changes }))),
  };
}
