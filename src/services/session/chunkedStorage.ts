import type { TextStorage } from './sessionStorage';

/** At most 1.5 MB of UTF-8. Android cannot read an entry larger than about 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const MAX_BMP_CODE_POINT = 0xffff;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(endIndex - 1) ?? 0) > MAX_BMP_CODE_POINT) {
      endIndex -= 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Stores `text` of any length and returns the keys of its chunks. */
export function writeChunks(
  storage: TextStorage,
  keyPrefix: string,
  text: string,
): Promise<string[]> {
  return Promise.all(
    splitText(text).map(async (chunk, index) => {
      const key = `${keyPrefix}:${index}`;
      await storage.setItem(key, chunk);
      return key;
    }),
  );
}

/** Returns null when any chunk is missing. */
export async function readChunks(
  storage: TextStorage,
  chunkKeys: string[],
): Promise<string | null> {
  const chunks = await Promise.all(chunkKeys.map(key => storage.getItem(key)));
  return chunks.includes(null) ? null : chunks.join('');
}

export async function removeChunks(
  storage: TextStorage,
  chunkKeys: string[],
): Promise<void> {
  await Promise.all(chunkKeys.map(key => storage.removeItem(key)));
}
