/** The server's entry point. */
import { createDependencies } from './dependencies';
import { startServer } from './server';
import { loadSettings } from './settings';

const server = await startServer(createDependencies(loadSettings(process.env)));

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => server.close());
}
