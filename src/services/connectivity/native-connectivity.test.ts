import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeConnectivity } from './native-connectivity';

type Listener = (state: object) => void;
const mockListeners = new Set<Listener>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  refresh: jest.fn(),
  addEventListener: (listener: Listener) => {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function emitState(
  isConnected: boolean | null,
  isInternetReachable: boolean | null,
) {
  mockListeners.forEach(listener =>
    listener({ isConnected, isInternetReachable }),
  );
}

function subscribeToConnectivity() {
  const reportedStates: boolean[] = [];
  const unsubscribe = createNativeConnectivity(
    'https://api.example.com',
  ).subscribe(isConnected => reportedStates.push(isConnected));
  return { reportedStates, unsubscribe };
}

beforeEach(() => jest.clearAllMocks());

it('probes HEAD /health on both platforms', () => {
  subscribeToConnectivity();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      reachabilityMethod: 'HEAD',
      useNativeReachability: false,
    }),
  );
});

it.each([
  [200, true],
  [503, false],
])('treats probe status %d as reachable: %s', async (status, expected) => {
  subscribeToConnectivity();
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  const isReachable = await configuration?.reachabilityTest?.(
    new Response(null, { status }),
  );

  expect(isReachable).toBe(expected);
});

it.each([
  ['no network', false, false, false],
  ['an unknown state', null, null, true],
  ['a network without the server', true, false, true],
])('reports %s', (_name, isConnected, isReachable, expected) => {
  const { reportedStates } = subscribeToConnectivity();

  emitState(isConnected, isReachable);

  expect(reportedStates).toEqual([expected]);
});

it('reports true again when the server becomes reachable', () => {
  const { reportedStates } = subscribeToConnectivity();

  emitState(true, false);
  emitState(true, true);

  expect(reportedStates).toEqual([true, true]);
});

it('ignores an event that changes neither value', () => {
  const { reportedStates } = subscribeToConnectivity();

  emitState(true, true);
  emitState(true, true);

  expect(reportedStates).toEqual([true]);
});

it('refreshes the state when the app becomes active', () => {
  subscribeToConnectivity();
  const handleChange = jest.mocked(AppState.addEventListener).mock
    .lastCall?.[1];

  handleChange?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reports nothing after unsubscribe', () => {
  const { reportedStates, unsubscribe } = subscribeToConnectivity();

  unsubscribe();
  emitState(false, false);

  expect(reportedStates).toEqual([]);
});
