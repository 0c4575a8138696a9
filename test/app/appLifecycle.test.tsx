import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { App } from '../../App';
import { getRuntime, registerBackgroundTasks } from '../../src/services';
import { createMemoryApi } from './support/memoryApi';
import { createSignedInPlatform } from './support/renderApp';
import { advanceTime, pressButton } from './support/userActions';

let api;
let platform;

async function mountScreens() {
  render(<App platform={platform} />);
  await advanceTime(1);
  await advanceTime(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createMemoryApi();
  const seller = api.createOwner({ balance_minor: 50_000 });
  platform = await createSignedInPlatform(api, seller);
  AppState.currentState = 'active';
});

afterEach(() => jest.clearAllTimers());

describe('the preloaded tabs', () => {
  const HIDDEN = { includeHiddenElements: true };

  test('mount before their first visit', async () => {
    await mountScreens();
    await advanceTime(100);
    expect(screen.getByTestId('history', HIDDEN)).toBeOnTheScreen();
    expect(screen.getByTestId('category-airtime', HIDDEN)).toBeOnTheScreen();
  });

  test("do not repeat the focused screen's announcement", async () => {
    let setConnected;
    platform.connectivity.subscribe = listener => (setConnected = listener);
    await mountScreens();
    await advanceTime(100);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();
    await act(async () => setConnected(false));
    expect(screen.getAllByTestId('offline-banner', HIDDEN)).toHaveLength(3);
    expect(announce).toHaveBeenCalledTimes(1);
  });
});

describe('when the keychain is unreadable', () => {
  const KEYCHAIN_ERROR = new Error('User interaction is not allowed');
  let errorLog;

  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => errorLog.mockRestore());

  test('the background refresh stays scheduled', async () => {
    platform.secureStore.getItem.mockRejectedValue(KEYCHAIN_ERROR);
    registerBackgroundTasks(platform);
    const [runTask] = platform.backgroundRefresh.registerTask.mock.lastCall;
    await runTask();
    expect(platform.backgroundRefresh.stop).not.toHaveBeenCalled();
  });

  test('opening the app reads it again', async () => {
    platform.secureStore.getItem.mockRejectedValueOnce(KEYCHAIN_ERROR);
    await getRuntime(platform).sessionManager.loadSession();
    await mountScreens();
    expect(screen.getByTestId('home-balance')).toHaveTextContent('$50,000');
  });

  test('the user can sign out, which wipes the stored data', async () => {
    platform.secureStore.getItem.mockRejectedValue(KEYCHAIN_ERROR);
    await platform.storage.setItem('session-id:cache:manifest', '{}');
    await mountScreens();
    await pressButton('Sign out');
    expect([...platform.storage.items]).toEqual([]);
  });
});

test('screens mounted in a backgrounded process regain query focus', async () => {
  focusManager.setFocused(false);
  await mountScreens();
  expect(focusManager.isFocused()).toBe(true);
});

test.each([
  ['active', true],
  ['background', false],
])(
  'offline in state %s, the health probe runs: %s',
  async (state, expected) => {
    AppState.currentState = state;
    platform.httpAdapter.mockRejectedValue(new Error('Network Error'));
    await mountScreens();
    await advanceTime(3_000);
    const paths = platform.httpAdapter.mock.calls.map(([config]) => config.url);
    expect(paths.includes('/health')).toBe(expected);
  },
);

test('Stay connected resumes at the next sign-in', async () => {
  const foregroundService = {
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
  };
  platform.foregroundService = foregroundService;
  platform.pushChannel.getPermission = async () => 'undetermined';
  const { sessionManager } = getRuntime(platform);
  await mountScreens();
  await pressButton('Turn on notifications');
  await act(() => sessionManager.signOut());

  platform.pushChannel.getPermission = async () => 'granted';
  await act(() => sessionManager.startSession(api.createOwner().token));
  await advanceTime(1);
  expect(foregroundService.start).toHaveBeenCalled();
});
