import { z } from 'zod';
import { LOCALES } from '../rules';
import { INVITATION_CODE_LENGTH } from './auth';
import {
  createDigitsSchema,
  createTextSchema,
  emailSchema,
  newPasswordSchema,
  transactionPinSchema,
} from './fields';
import { defineRoutes } from './route';

export const activationBodySchema = z.object({
  email: emailSchema,
  code: createDigitsSchema(INVITATION_CODE_LENGTH),
  password: newPasswordSchema,
  pin: transactionPinSchema,
  accept_privacy: z.literal(true),
  /** Replaces the language that the inviter chose. */
  locale: z.enum(LOCALES).optional(),
  device_name: createTextSchema(80).optional(),
});
export type ActivationBody = z.output<typeof activationBodySchema>;

export const activationRoutes = defineRoutes({
  activateAccount: {
    method: 'POST',
    path: '/auth/activate',
    summary: 'Accept an invitation and start a session',
    access: 'public',
    body: activationBodySchema,
    response: z.object({ token: z.string() }),
  },
});
