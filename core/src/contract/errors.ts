import { z } from 'zod';
import { moneySchema } from './fields';

/** Every error code of the API, with its HTTP status. */
const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  payload_too_large: 413,
  export_too_large: 422,
  rate_limited: 429,
  internal_error: 500,
  overloaded: 503,

  invalid_credentials: 401,
  invalid_code: 401,
  wrong_password: 403,
  wrong_pin: 403,
  sign_in_locked: 429,
  pin_locked: 429,
  too_many_codes: 429,

  request_conflict: 409,
  request_voided: 409,
  insufficient_balance: 409,
  suspended: 403,
  unavailable: 409,
  price_changed: 409,
  invalid_number: 422,
  invalid_amount: 422,
  invalid_quantity: 422,

  invalid_product: 422,
  provider_code_taken: 409,
  preview_outdated: 409,
  discrepancy_already_resolved: 409,
  resolution_not_applicable: 409,

  email_taken: 409,
  email_locked: 409,
  no_invitation: 409,
  pin_required: 403,
  not_distributor: 409,
  already_reversed: 409,
  exceeds_debt: 409,
  parent_is_descendant: 409,
  parent_unchanged: 409,
  moved_concurrently: 409,
  reference_taken: 409,
  business_not_active: 409,
  suspended_by_admin: 403,
  credit_allowance_exceeded: 409,
  request_already_open: 409,
  request_already_decided: 409,
  no_distributor: 409,
  has_balance: 409,
  has_debt: 409,
  has_unsettled_sales: 409,
  has_unposted_commission: 409,
  has_children: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** For programmers. Clients show users their own text for `code`. */
  message: z.string(),
  /** The request field at fault. */
  field: z.string().optional(),
  /** On locks, and on the failed attempt that starts one. */
  retry_after_seconds: z.int().optional(),
  attempts_left: z.int().optional(),
  /** The current charge, on price_changed. */
  charged_minor: moneySchema.optional(),
});
export type ErrorBody = z.output<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** An error response: thrown by the server's handlers and rethrown by its clients. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Returns null when `body` is not an error of this API, such as a proxy's error page. */
export function parseApiError(body: unknown): ApiError | null {
  const result = errorBodySchema.safeParse(body);
  if (!result.success) {
    return null;
  }
  const { code, message, ...details } = result.data;
  return new ApiError(code, message, details);
}

/** The API's response did not arrive. The server may still have processed the request. */
export class NoResponseError extends Error {
  override readonly name = 'NoResponseError';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Empty for anything but an ApiError. */
export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof ApiError ? error.details : {};
}

/** Whether the server refused the request. After any other error the outcome is unknown. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}
