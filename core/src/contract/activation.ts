import { z } from 'zod';
import {
  deviceFieldsSchema,
  INVITATION_CODE_LENGTH,
  tokenSchema,
} from './auth';
import {
  createDigitsSchema,
  emailSchema,
  newPasswordSchema,
  transactionPinSchema,
} from './fields';
import { defineRoutes } from './route';

/** `locale` replaces the language that the inviter chose. */
export const activationBodySchema = deviceFieldsSchema.extend({
  email: emailSchema,
  code: createDigitsSchema(INVITATION_CODE_LENGTH),
  password: newPasswordSchema,
  pin: transactionPinSchema,
  accept_privacy: z.literal(true),
});
export type ActivationBody = z.output<typeof activationBodySchema>;

export const activationRoutes = defineRoutes({
  activateAccount: {
    method: 'POST',
    path: '/auth/activate',
    summary: 'Accept an invitation and start a session',
    access: 'public',
    body: activationBodySchema,
    response: tokenSchema,
  },
});
