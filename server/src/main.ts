/** The server's entry point. */
import { createDependencies } from './dependencies';
import { describeError } from './describeError';
import { startServer } from './server';
import { loadSettings } from './settings';

/** The listeners stay registered, because npm forwards a terminal's signal a second time. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

try {
  const dependencies = createDependencies(loadSettings(process.env));
  const server = await startServer(dependencies);
  const signal = await waitForShutdownSignal();
  dependencies.logger.info({ signal }, 'Finishing requests before shutdown');
  await server.close();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
