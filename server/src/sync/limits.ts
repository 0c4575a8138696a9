/** A cursor further behind than these counts gets a snapshot. */
export const MAX_BUSINESS_EVENTS = 200;
export const MAX_PRODUCT_EVENTS = 200;
export const MAX_CHILD_EVENTS = 200;

export const MAX_CONNECTIONS = 20_000;
/** A reconnecting phone leaves half-open connections behind until their next heartbeat. */
export const MAX_CONNECTIONS_PER_SESSION = 4;
export const MAX_MESSAGE_BYTES = 1024;
/** A connection with more unsent data than this is dropped, and resumes from its cursor. */
export const MAX_BUFFERED_BYTES = 64 * 1024;
