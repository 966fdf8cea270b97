import { useDispatch } from 'react-redux';
import { connectFolder } from '../store/coach/coachThunks';
import { useAsyncAction } from './useAsyncAction';

/** Returns the function that opens the directory picker for the coach folder. */
export function useConnectFolder() {
  const dispatch = useDispatch();
  const [handleConnect] = useAsyncAction(
    () => dispatch(connectFolder()),
    'Couldn’t open that folder. Pick another, or use e-mail.',
  );
  return handleConnect;
}
