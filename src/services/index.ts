export type { AppServices } from './appServices';
export { isRefusal, NoResponseError } from './http/errors';
export { recoverLostResponse } from './http/recoverLostResponse';
export { assertSecureUrl } from './http/secureUrl';
export { getRuntime, type Runtime } from './runtime';
export type { Session } from './session/session';
export { registerBackgroundTasks } from './sync/backgroundTasks';
