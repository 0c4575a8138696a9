import { z } from 'zod';
import {
  createTextSchema,
  currentPasswordSchema,
  emailSchema,
  emptySchema,
} from './fields';
import { defineRoutes, ROLES } from './route';

export const ONE_TIME_CODE_LENGTH = 6;
export const INVITATION_CODE_LENGTH = 8;

const deviceNameSchema = createTextSchema(80).optional();
const tokenSchema = z.object({ token: z.string() });

export const signInBodySchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  device_name: deviceNameSchema,
});
export type SignInBody = z.output<typeof signInBodySchema>;

export const authRoutes = defineRoutes({
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session',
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
});
