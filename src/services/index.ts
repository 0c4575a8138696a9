export type { AppServices } from './appServices';
export { isRefusal, NoResponseError } from './http/errors';
export { assertSecureUrl } from './http/secureUrl';
export { getRuntime, type Runtime } from './runtime';
export type { Session } from './session/session';
export { registerBackgroundTasks } from './sync/backgroundTasks';
