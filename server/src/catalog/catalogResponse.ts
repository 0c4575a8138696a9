import { catalogSchema } from '@ramal/core';
import type { ServerContext } from '../context';
import { encodeJson, type EncodedJson } from '../http/encodedJson';
import { getCatalog, getCatalogVersion } from './catalogQueries';

/** Encodes each version once, because every phone reloads the catalog after a large import. */
export async function getCatalogResponse({
  db,
  catalogCache,
}: ServerContext): Promise<EncodedJson> {
  const version = await getCatalogVersion(db);
  let response = catalogCache.get(version);
  if (!response) {
    response = getCatalog(db).then(catalog =>
      encodeJson(catalogSchema, catalog),
    );
    catalogCache.clear();
    catalogCache.set(version, response);
    response.catch(() => catalogCache.delete(version));
  }
  return response;
}
