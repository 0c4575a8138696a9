/** Field schemas shared by the resources of the contract. */
import { z } from 'zod';
import { MAX_AMOUNT_MINOR, normalizeEmail } from '../rules';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const TRANSACTION_PIN_LENGTH = 4;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SEARCH_LENGTH = 100;
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;

/** Lower-cased, so that ids compare equal to the ones PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in ISO 8601, always UTC with milliseconds, so that it sorts as text. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** A calendar day in the network's time zone. */
export const daySchema = z.iso.date().regex(/^(19|2\d)\d\d-/);

/** A signed sum of money in minor units. */
export const moneySchema = z.int();

/** An amount that a caller asks to move, in minor units. */
export const amountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);

export const emptySchema = z.object({});

/** One line of user text: whitespace collapsed, no control characters or unpaired surrogates. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .max(maxLength)
    .refine(text => !/[\p{Cc}\p{Cs}]/u.test(text), {
      error: 'Contains a control character or an unpaired surrogate',
    });
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');
export const searchQuerySchema = createTextSchema(MAX_SEARCH_LENGTH).optional();

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254)
  .check(z.email());

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export function createDigitsSchema(digitCount: number) {
  return z.string().regex(new RegExp(`^\\d{${digitCount}}$`));
}

export const transactionPinSchema = createDigitsSchema(TRANSACTION_PIN_LENGTH);

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    next_cursor: z.string().nullable(),
  });
}
