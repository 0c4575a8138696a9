import { z } from 'zod';
import { LOCALES } from '../rules';
import { businessSchema } from './business';
import { idSchema, timestampSchema } from './fields';
import { defineRoutes, ROLES } from './route';

/** Fixed when the network is set up. */
export const networkSettingsSchema = z.object({
  currency: z.string(),
  currency_decimals: z.int(),
  time_zone: z.string(),
  /** Digits only, such as "57". */
  calling_code: z.string(),
});
export type NetworkSettings = z.output<typeof networkSettingsSchema>;

/** The signed-in user, with what the clients need to know about their business and network. */
export const accountSchema = z.object({
  id: idSchema,
  auth_id: z.string(),
  role: z.enum(ROLES),
  display_name: z.string(),
  phone: z.string(),
  email: z.string(),
  business_id: idSchema.nullable(),
  /** Null until a client saves one; clients then use the device's language. */
  locale: z.enum(LOCALES).nullable(),
  pin_locked_until: timestampSchema.nullable(),
  created_at: timestampSchema,
  deletion_requested_at: timestampSchema.nullable(),
  business: businessSchema.nullable(),
  network: networkSettingsSchema,
});
export type Account = z.output<typeof accountSchema>;

export const accountRoutes = defineRoutes({
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: ROLES,
    response: accountSchema,
  },
});
