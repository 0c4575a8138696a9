import { z } from 'zod';

const KEY_BYTES = 32;
const MAX_KEY_ID = 255;
// 32 random bytes hold about 30 distinct values; a placeholder such as "AAAA…" holds few.
const MIN_DISTINCT_BYTES = 16;
const GENERATION_HINT = '(generate one with: openssl rand -base64 32)';

export const secretKeySchema = z
  .base64(`needs a base64 key ${GENERATION_HINT}`)
  .transform(text => Buffer.from(text, 'base64'))
  .refine(
    key => key.length >= KEY_BYTES && new Set(key).size >= MIN_DISTINCT_BYTES,
    `needs a key of ${KEY_BYTES} random bytes ${GENERATION_HINT}`,
  );

const pinCodeKeySchema = z
  .string()
  .trim()
  .regex(
    /^\d+:[^:]+$/,
    'must be comma-separated id:key pairs, such as 1:<base64 key>',
  )
  .transform(pair => {
    const [id, key] = pair.split(':');
    return { id: Number(id), key: key ?? '' };
  })
  .pipe(
    z.object({
      id: z
        .number()
        .refine(
          id => id >= 1 && id <= MAX_KEY_ID,
          `needs key ids from 1 to ${MAX_KEY_ID}`,
        ),
      key: secretKeySchema.refine(
        key => key.length <= KEY_BYTES,
        `needs keys of exactly ${KEY_BYTES} bytes ${GENERATION_HINT}`,
      ),
    }),
  );

export const pinCodeKeysSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(pinCodeKeySchema))
  .refine(keys => new Set(keys.map(({ id }) => id)).size === keys.length, {
    error: 'must not repeat a key id',
    when: ({ issues }) => issues.length === 0,
  });
