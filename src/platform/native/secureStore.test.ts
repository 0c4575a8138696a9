import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { createSecureStore } from './secureStore';

const keychain = createAsyncStorage('keychain');
const installationStorage = createAsyncStorage('installation');

function launchApp() {
  return createSecureStore(keychain, installationStorage);
}

beforeEach(async () => {
  await keychain.clear();
  await installationStorage.clear();
});

it('keeps an item across restarts', async () => {
  await launchApp().setItem('session', 'token');
  expect(await launchApp().getItem('session')).toBe('token');
});

it("discards a previous installation's items", async () => {
  await launchApp().setItem('session', 'token');
  await installationStorage.clear();
  expect(await launchApp().getItem('session')).toBeNull();
});

it('retries initialization after a keychain error', async () => {
  jest.spyOn(keychain, 'clear').mockRejectedValueOnce(new Error('Locked'));
  const secureStore = launchApp();
  await expect(secureStore.getItem('session')).rejects.toThrow('Locked');
  await expect(secureStore.getItem('session')).resolves.toBeNull();
});
