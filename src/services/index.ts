export type { AppServices } from './appServices';
export { recoverLostResponse } from './http/recoverLostResponse';
export { getRuntime, type Runtime } from './runtime';
export type { Session } from './session/session';
export { registerBackgroundTasks } from './sync/backgroundTasks';
