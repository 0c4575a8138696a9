import { createHmac } from 'node:crypto';

/**
 * HMAC-SHA-256 in hex, for secrets too short to resist a search of a database dump.
 * The first of `parts` names the use, which keeps the hashes of different uses apart.
 */
export function createKeyedHash(secretKey: Buffer, parts: string[]): string {
  return createHmac('sha256', secretKey)
    .update(JSON.stringify(parts))
    .digest('hex');
}
