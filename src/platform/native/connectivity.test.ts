import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

let connectivity;
let configuration;
let emitState;
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  connectivity = createConnectivity('https://api.example.com');
  [configuration] = NetInfo.configure.mock.lastCall;
  [emitState] = NetInfo.addEventListener.mock.lastCall;
});

it("checks reachability against the API's health route", () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

it('reports nothing while reachability is unknown', () => {
  connectivity.subscribe(listener);
  emitState({ isInternetReachable: null });
  expect(listener).not.toHaveBeenCalled();
});

it('reports the latest health check to a new listener', async () => {
  await configuration.reachabilityTest({ ok: true });
  connectivity.subscribe(listener);
  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports offline when the network disconnects', async () => {
  await configuration.reachabilityTest({ ok: true });
  connectivity.subscribe(listener);
  emitState({ isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(false);
});

it('stays offline when the system has internet but the API is down', async () => {
  connectivity.subscribe(listener);
  await configuration.reachabilityTest({ ok: false });
  emitState({ isInternetReachable: true });
  expect(listener.mock.calls).toEqual([[false]]);
});
