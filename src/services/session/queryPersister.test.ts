import { createMemoryStorage } from '../../../test/app/support/fakePlatform';
import { createQueryClient } from './queryClient';
import { createQueryPersister } from './queryPersister';

const LARGE_CATALOG = { text: 'Móvil 📱'.repeat(320_000) };

let storage;

async function openCache() {
  const queryClient = createQueryClient();
  const persister = createQueryPersister(queryClient, storage, [
    ['wallet'],
    ['catalog'],
    ['list'],
  ]);
  await persister.restoreCache();
  async function saveQuery(queryKey, data, options) {
    queryClient.setQueryData(queryKey, data, options);
    await persister.saveCache();
  }
  return { queryClient, saveQuery };
}

async function restoreQueryState(queryKey) {
  return (await openCache()).queryClient.getQueryState(queryKey);
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
});

test('restores data of any age as stale, with its update time', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['list'], { balance: 5 }, { updatedAt: 1 });
  expect(await restoreQueryState(['list'])).toMatchObject({
    data: { balance: 5 },
    dataUpdatedAt: 1,
    isInvalidated: true,
  });
});

test('restores data that the sync cursor covers as fresh', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['wallet'], { balance: 5 }, { updatedAt: 1 });
  expect((await restoreQueryState(['wallet'])).isInvalidated).toBe(false);
});

test('does not store queries outside persistedKeys', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['pinCodes'], { code: 'SECRET' });
  expect([...storage.items].join()).not.toContain('SECRET');
});

test('stores a 2.5 MB catalog in entries under 2 MB', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['catalog'], LARGE_CATALOG);
  const byteLengths = [...storage.items.values()].map(text =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...byteLengths)).toBeLessThan(2_000_000);
  expect(
    (await restoreQueryState(['catalog'])).data.text === LARGE_CATALOG.text,
  ).toBe(true);
});

test('does not serialize the catalog when only the wallet changed', async () => {
  const { saveQuery } = await openCache();
  const toJSON = jest.fn(() => ({ products: [] }));
  await saveQuery(['catalog'], { toJSON });
  await saveQuery(['wallet'], { balance: 5 });
  expect(toJSON).toHaveBeenCalledTimes(1);
});

test('stores only the first page of an infinite query', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['list'], {
    pages: ['first', 'second'],
    pageParams: [null, 'cursor'],
  });
  expect((await restoreQueryState(['list'])).data).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

test('stores the 10 most recent queries of a key', async () => {
  const { saveQuery } = await openCache();
  for (let index = 1; index <= 11; index++) {
    await saveQuery(['list', index], { index }, { updatedAt: index });
  }
  expect(await restoreQueryState(['list', 1])).toBeUndefined();
  expect(await restoreQueryState(['list', 2])).toBeDefined();
});

test('skips a query that exceeds the size limit', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['catalog'], 'x'.repeat(9_000_000));
  expect(await restoreQueryState(['catalog'])).toBeUndefined();
});

test('removes the chunks of replaced data', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['wallet'], { balance: 5 });
  const initialItemCount = storage.items.size;
  await saveQuery(['wallet'], { balance: 6 });
  expect(storage.items.size).toBe(initialItemCount);
});

test('an interrupted save leaves the previous cache intact', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['catalog'], { version: 1 });
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(saveQuery(['catalog'], LARGE_CATALOG)).rejects.toThrow(
    'Disk full',
  );
  expect((await restoreQueryState(['catalog'])).data).toEqual({ version: 1 });
});

test('ignores a cache of another version', async () => {
  const { saveQuery } = await openCache();
  await saveQuery(['wallet'], { balance: 5 });
  const manifest = JSON.parse(storage.items.get('cache:manifest'));
  storage.items.set(
    'cache:manifest',
    JSON.stringify({ ...manifest, version: 0 }),
  );
  expect(await restoreQueryState(['wallet'])).toBeUndefined();
});
