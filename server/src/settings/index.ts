export { createPoolConfig } from './database';
export { loadSettings, SettingsError } from './loadSettings';
export type * from './settings';
