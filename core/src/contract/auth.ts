import { z } from 'zod';
import { LOCALES } from '../rules';
import {
  createDigitsSchema,
  createTextSchema,
  currentPasswordSchema,
  emailSchema,
  emptySchema,
  newPasswordSchema,
} from './fields';
import { defineRoutes, ROLES } from './route';

export const ONE_TIME_CODE_LENGTH = 6;
export const INVITATION_CODE_LENGTH = 8;

export const oneTimeCodeSchema = createDigitsSchema(ONE_TIME_CODE_LENGTH);

/** What every call that starts a session may say about the device. */
export const deviceFieldsSchema = z.object({
  device_name: createTextSchema(80).optional(),
  /** Becomes the account's language if the account has none yet. */
  locale: z.enum(LOCALES).optional(),
});
export type DeviceFields = z.output<typeof deviceFieldsSchema>;

export const tokenSchema = z.object({ token: z.string() });
const emailBodySchema = z.object({ email: emailSchema });

const signInBodySchema = deviceFieldsSchema
  .extend({
    email: emailSchema,
    password: currentPasswordSchema.optional(),
    code: oneTimeCodeSchema.optional(),
  })
  .refine(body => (body.password === undefined) !== (body.code === undefined), {
    error: 'Exactly one of password and code is required',
    path: ['password'],
  });
export type SignInBody = z.output<typeof signInBodySchema>;

const resetPasswordBodySchema = deviceFieldsSchema.extend({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});
export type ResetPasswordBody = z.output<typeof resetPasswordBodySchema>;

export const authRoutes = defineRoutes({
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session with a password or a one-time code',
    access: 'public',
    body: signInBodySchema,
    response: tokenSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    access: ROLES,
    response: emptySchema,
  },
  requestSignInCode: {
    method: 'POST',
    path: '/auth/otp',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    body: emailBodySchema,
    response: emptySchema,
  },
  requestPasswordResetCode: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'E-mail a password reset code',
    access: 'public',
    body: emailBodySchema,
    response: emptySchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Check an e-mailed code without using it up',
    access: 'public',
    body: emailBodySchema.extend({
      purpose: z.enum(['invitation', 'password_reset', 'pin_reset']),
      code: oneTimeCodeSchema.or(createDigitsSchema(INVITATION_CODE_LENGTH)),
    }),
    response: emptySchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password, end every session and start a new one',
    access: 'public',
    body: resetPasswordBodySchema,
    response: tokenSchema,
  },
});
