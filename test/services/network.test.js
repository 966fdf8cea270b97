import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetwork } from '../../src/services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test('is online when the internet is reachable', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: true });

  expect(await createNetwork().isOnline()).toBe(true);
});

test('is offline on a network without internet access', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await createNetwork().isOnline()).toBe(false);
});

test('notifies a listener only when reachability changes', () => {
  const listener = jest.fn();
  createNetwork().addListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isInternetReachable: false });
  emitState({ isInternetReachable: true });
  emitState({ isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('addListener returns a function that unsubscribes', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const unsubscribe = createNetwork().addListener(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
