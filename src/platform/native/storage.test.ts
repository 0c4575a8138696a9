import { appStorage, installationStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

describe('appStorage.clear', () => {
  it("removes the app's items", async () => {
    await appStorage.setItem('cache', 'value');
    await appStorage.clear();
    expect(await appStorage.getItem('cache')).toBeNull();
  });

  it('keeps installation items', async () => {
    await installationStorage.setItem('flag', 'true');
    await appStorage.clear();
    expect(await installationStorage.getItem('flag')).toBe('true');
  });
});
