import { z } from 'zod';
import { LOCALES } from '../rules';
import { oneTimeCodeSchema } from './auth';
import { businessSchema } from './business';
import {
  createPageSchema,
  currentPasswordSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  newPasswordSchema,
  pageQuerySchema,
  timestampSchema,
  transactionPinSchema,
} from './fields';
import { BUSINESS_ROLES, defineRoutes, ROLES } from './route';

/** The time from a deletion request to the erasure, during which an admin can cancel it. */
export const ERASURE_DELAY_DAYS = 14;

/** The most transactions, and the most notifications, in a copy of a user's data. A phone holds the file in memory. */
export const DATA_EXPORT_ROW_LIMIT = 2_000;

/** Fixed when the network is set up. */
const networkSettingsSchema = z.object({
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

/** One of the user's sessions. */
const deviceSchema = z.object({
  id: idSchema,
  device_name: z.string(),
  created_at: timestampSchema,
  /** Accurate to five minutes. */
  last_used_at: timestampSchema,
  is_current: z.boolean(),
});
export type Device = z.output<typeof deviceSchema>;

export const changePasswordBodySchema = z.object({
  current_password: currentPasswordSchema,
  new_password: newPasswordSchema,
});
export type ChangePasswordBody = z.output<typeof changePasswordBodySchema>;

export const changePinBodySchema = z.object({
  current_pin: transactionPinSchema,
  new_pin: transactionPinSchema,
});
export type ChangePinBody = z.output<typeof changePinBodySchema>;

const resetPinBodySchema = z.object({
  password: currentPasswordSchema,
  code: oneTimeCodeSchema,
  new_pin: transactionPinSchema,
});
export type ResetPinBody = z.output<typeof resetPinBodySchema>;

export const accountRoutes = defineRoutes({
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: ROLES,
    response: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: "Set the user's language",
    access: ROLES,
    body: z.object({ locale: z.enum(LOCALES) }),
    response: accountSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password and end every other session',
    access: ROLES,
    body: changePasswordBodySchema,
    response: emptySchema,
  },
  verifyPin: {
    method: 'POST',
    path: '/me/pin/verify',
    summary: 'Check the transaction PIN. A failure counts towards the lock',
    access: ROLES,
    body: z.object({ pin: transactionPinSchema }),
    response: emptySchema,
  },
  changePin: {
    method: 'POST',
    path: '/me/pin',
    summary: 'Change the transaction PIN',
    access: ROLES,
    body: changePinBodySchema,
    response: emptySchema,
  },
  // Closed to admins: their mailbox alone could then set both the password and the PIN.
  requestPinResetCode: {
    method: 'POST',
    path: '/me/pin/reset-code',
    summary: 'E-mail a code that resets the transaction PIN',
    access: BUSINESS_ROLES,
    body: z.object({ password: currentPasswordSchema }),
    response: emptySchema,
  },
  resetPin: {
    method: 'POST',
    path: '/me/pin/reset',
    summary: 'Replace a forgotten transaction PIN and lift its lock',
    access: BUSINESS_ROLES,
    body: resetPinBodySchema,
    response: accountSchema,
  },
  listDevices: {
    method: 'GET',
    path: '/me/devices',
    summary: "List the user's sessions, newest first",
    access: ROLES,
    query: pageQuerySchema,
    response: createPageSchema(deviceSchema),
  },
  revokeDevice: {
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: "End one of the user's sessions",
    access: ROLES,
    params: idParamsSchema,
    response: emptySchema,
  },
  exportPersonalData: {
    method: 'GET',
    path: '/me/data',
    summary: "Download a copy of the user's data as JSON",
    access: ROLES,
    response: 'file',
  },
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion-request',
    summary: 'Deactivate the account and schedule its erasure',
    access: ROLES,
    response: z.object({ erasure_due_at: timestampSchema }),
  },
});
