export { startDevConsole } from './devConsole';
