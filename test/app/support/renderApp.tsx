import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createFakeAdapter, createFakePlatform } from './fakePlatform';
import type { MemoryApi, MemoryUser } from './memoryApi';

/** A fake platform whose keychain holds the session of `user`. */
export async function createSignedInPlatform(
  api: Pick<MemoryApi, 'handleRequest'>,
  { token }: MemoryUser,
) {
  const platform = createFakePlatform({
    httpAdapter: createFakeAdapter(config => api.handleRequest(config)),
  });
  await platform.secureStore.setItem(
    'session',
    JSON.stringify({ id: 'session-id', token }),
  );
  return platform;
}

/** Starts the app on a new fake platform, signed in as `user`, and waits for Home. */
export async function renderSignedInApp(
  api: Pick<MemoryApi, 'handleRequest'>,
  user: MemoryUser,
) {
  const platform = await createSignedInPlatform(api, user);
  render(<App platform={platform} />);
  await screen.findByTestId('home-balance');
  return platform;
}
