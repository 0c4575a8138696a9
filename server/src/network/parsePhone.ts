import { ApiError, normalizePhone, PHONE_LENGTH } from '@ramal/core';
import type { ServerContext } from '../context';

/** Returns the national digits of a contact's phone as typed, or refuses the request. */
export function parsePhone({ network }: ServerContext, text: string): string {
  const phone = normalizePhone(text, network.calling_code);
  if (!phone) {
    throw new ApiError(
      'invalid_request',
      `phone must have ${PHONE_LENGTH} national digits`,
      { field: 'phone' },
    );
  }
  return phone;
}
