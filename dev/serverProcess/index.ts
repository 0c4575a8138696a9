export { bundleServer } from './bundleServer';
export { startServerProcess, type ServerProcess } from './serverProcess';
