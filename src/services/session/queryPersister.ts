import {
  hashKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { parseJson } from '../../utils/json';
import { logError } from '../../utils/logError';
import { selectFirstPage } from '../queries/pages';
import { isSyncedQuery } from '../queries/syncedQueryKeys';
import { readChunks, removeChunks, writeChunks } from './chunkedStorage';
import type { TextStorage } from './sessionStorage';

/** Increment when the shape of any persisted query's data changes. */
const CACHE_VERSION = 1;
const MANIFEST_KEY = 'cache:manifest';
const MAX_QUERIES_PER_KEY = 10;
const MAX_CACHE_LENGTH = 8_000_000;
const SAVE_DELAY_MS = 250;

interface ManifestEntry {
  queryKey: QueryKey;
  updatedAt: number;
  /** Set when the data is behind the stored sync cursor and must be refetched. */
  isInvalidated: boolean;
  jsonLength: number;
  chunkKeys: string[];
}

/** Written after its chunks, so an interrupted save leaves the previous cache intact. */
interface Manifest {
  version: number;
  /** Counts saves. Each save writes its chunks under new keys. */
  generation: number;
  entries: ManifestEntry[];
}

export interface QueryPersister {
  /** Loads the stored queries, as stale unless the sync cursor covers them, then saves shortly after every change. */
  restoreCache(): Promise<void>;
  /** Saves now. All persisted queries are committed together. */
  saveCache(): Promise<void>;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serializeFirstPage(data: unknown): string {
  return JSON.stringify(isInfiniteData(data) ? selectFirstPage(data) : data);
}

/** Stores each query under `persistedKeys` separately, so only changed data is serialized. */
export function createQueryPersister(
  queryClient: QueryClient,
  storage: TextStorage,
  persistedKeys: readonly QueryKey[],
): QueryPersister {
  const queryCache = queryClient.getQueryCache();
  const dataByEntry = new WeakMap<ManifestEntry, unknown>();
  let manifest: Manifest = {
    version: CACHE_VERSION,
    generation: 0,
    entries: [],
  };
  let previousSave: Promise<unknown> = Promise.resolve();
  let isSaveScheduled = false;

  function findPersistedQueries(): Set<Query> {
    return new Set(
      persistedKeys.flatMap(queryKey =>
        queryCache
          .findAll({ queryKey })
          .filter(query => query.state.data !== undefined)
          .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
          .slice(0, MAX_QUERIES_PER_KEY),
      ),
    );
  }

  async function writeCache(): Promise<void> {
    const generation = manifest.generation + 1;
    const entries: ManifestEntry[] = [];
    // Read before the first await, so that the saved queries are consistent.
    const snapshots = [...findPersistedQueries()].map(
      ({ queryKey, state }) => ({
        queryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
        isInvalidated: state.isInvalidated,
      }),
    );
    let remainingLength = MAX_CACHE_LENGTH;

    for (const { queryKey, data, ...freshness } of snapshots) {
      const unchangedEntry = manifest.entries.find(
        entry =>
          dataByEntry.get(entry) === data &&
          hashKey(entry.queryKey) === hashKey(queryKey),
      );
      const json = unchangedEntry ? '' : serializeFirstPage(data);
      const jsonLength = unchangedEntry?.jsonLength ?? json.length;
      if (jsonLength <= remainingLength) {
        const chunkKeys =
          unchangedEntry?.chunkKeys ??
          (await writeChunks(
            storage,
            `cache:${generation}:${entries.length}`,
            json,
          ));
        const entry = { queryKey, ...freshness, jsonLength, chunkKeys };
        dataByEntry.set(entry, data);
        entries.push(entry);
        remainingLength -= jsonLength;
      }
    }
    await commitManifest({ version: CACHE_VERSION, generation, entries });
  }

  async function commitManifest(nextManifest: Manifest): Promise<void> {
    const usedKeys = nextManifest.entries.flatMap(entry => entry.chunkKeys);
    const unusedKeys = manifest.entries
      .flatMap(entry => entry.chunkKeys)
      .filter(key => !usedKeys.includes(key));
    await storage.setItem(MANIFEST_KEY, JSON.stringify(nextManifest));
    manifest = nextManifest;
    await removeChunks(storage, unusedKeys);
  }

  function saveCache(): Promise<void> {
    const save = previousSave.then(writeCache);
    previousSave = Promise.allSettled([save]);
    return save;
  }

  function scheduleSave(): void {
    if (!isSaveScheduled) {
      isSaveScheduled = true;
      setTimeout(() => {
        isSaveScheduled = false;
        saveCache().catch(logError);
      }, SAVE_DELAY_MS);
    }
  }

  async function readCache(): Promise<void> {
    const storedManifest = parseJson(await storage.getItem(MANIFEST_KEY));
    manifest = (storedManifest as Manifest | null) ?? manifest;
    if (manifest.version !== CACHE_VERSION) {
      return;
    }
    for (const entry of manifest.entries) {
      const data = parseJson(await readChunks(storage, entry.chunkKeys));
      if (data !== null) {
        const { queryKey, updatedAt } = entry;
        dataByEntry.set(
          entry,
          queryClient.setQueryData(queryKey, data, { updatedAt }),
        );
        if (entry.isInvalidated) {
          queryCache.find({ queryKey })?.invalidate();
        }
      }
    }
  }

  return {
    async restoreCache() {
      for (const queryKey of persistedKeys) {
        queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
      }
      // An unreadable cache only costs a refetch.
      await readCache().catch(logError);
      await queryClient.invalidateQueries({
        predicate: ({ queryKey }) => !isSyncedQuery(queryClient, queryKey),
        refetchType: 'none',
      });
      queryCache.subscribe(event => {
        const hasNewData =
          event.type === 'updated' && event.action.type === 'success';
        if (hasNewData || event.type === 'removed') {
          scheduleSave();
        }
      });
    },
    saveCache,
  };
}
