import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakePlatform } from './support/fakePlatform';

async function createSignedInPlatform() {
  const platform = createFakePlatform();
  await platform.secureStore.setItem(
    'session',
    JSON.stringify({ id: 'session-id', token: 'token' }),
  );
  return platform;
}

beforeEach(() => jest.useFakeTimers());

test('starts at Sign-in when no session is stored', async () => {
  render(<App platform={createFakePlatform()} />);
  expect(await screen.findByText('Sign in to Ramal')).toBeOnTheScreen();
});

test('a session with no stored account can sign out while offline', async () => {
  render(<App platform={await createSignedInPlatform()} />);
  await userEvent.press(
    await screen.findByRole('button', { name: 'Sign out' }),
  );
  expect(await screen.findByText('Sign in to Ramal')).toBeOnTheScreen();
});
