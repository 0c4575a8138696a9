import { z } from 'zod';
import { idSchema, transactionPinSchema } from '../fields';

/** Sent with each action that moves money or transfers control of it. */
export const confirmationSchema = z.object({
  client_request_id: idSchema,
  pin: transactionPinSchema,
});
