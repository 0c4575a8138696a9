// Response bodies of the protocol in docs/provider-protocol.md.
import { z } from 'zod';
import { PROVIDER_FAILURE_REASONS } from './provider';

const identifierSchema = z.string().regex(/^\P{Cc}{1,200}$/u);

/** Treats a null or empty optional field as absent. */
function makeOptional(schema: z.ZodType<string>) {
  return z
    .preprocess(
      value => (value === null || value === '' ? undefined : value),
      schema.optional(),
    )
    .optional();
}

const pinSchema = z.object({
  code: identifierSchema,
  serial: makeOptional(identifierSchema),
  expires_on: makeOptional(z.iso.date()),
  instructions: makeOptional(z.string().max(2000)),
});

const referenceSchema = z.object({ reference: z.string() });

export const orderResponseSchema = z.discriminatedUnion('status', [
  referenceSchema
    .extend({
      status: z.literal('delivered'),
      provider_ref: identifierSchema,
      delivered_quantity: z.int().min(1),
      pins: z.array(pinSchema).nullish(),
    })
    .refine(
      body =>
        !body.pins?.length || body.pins.length === body.delivered_quantity,
      { path: ['pins'] },
    ),
  referenceSchema.extend({
    status: z.literal('failed'),
    reason: z.enum(PROVIDER_FAILURE_REASONS),
  }),
  referenceSchema.extend({
    status: z.enum(['pending', 'duplicate_reference', 'not_found', 'reversed']),
  }),
]);

export type OrderResponse = z.infer<typeof orderResponseSchema>;

export const productsResponseSchema = z.object({
  products: z.array(
    z.object({ product_code: identifierSchema, available: z.boolean() }),
  ),
});

export const accountResponseSchema = z.object({ balance_minor: z.int() });
