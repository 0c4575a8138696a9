import { fork, type Serializable } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const LISTENING_LOG_PATTERN = /Server listening at https:\/\/[^"]+:(\d+)"/;

interface ServerProcessOptions {
  /** A built entry point: server/dist/main.js or a file from `bundleServer`. */
  file: string;
  /** The process's whole environment, usually from `createDevEnvironment`. */
  environment: Record<string, string>;
  /** Receives each JSON log line. Standard error is inherited. */
  onLogLine?: (line: string) => void;
}

interface ExitStatus {
  code: number | null;
  signal: NodeJS.Signals | null;
}

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves once the process has exited and its whole log has been read. */
  exit: Promise<ExitStatus>;
  /** Sends an IPC message, which is dropped if the process has exited. */
  sendMessage(message: Serializable): void;
  /** SIGTERM, the default, lets the requests in flight finish. */
  stop(signal?: NodeJS.Signals): Promise<ExitStatus>;
}

/** Starts a server as a child process and resolves once it listens. */
export async function startServerProcess({
  file,
  environment,
  onLogLine,
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = fork(file, {
    // The ephemeral port is read from a line that is logged at the info level.
    env: { ...environment, LOG_LEVEL: 'info' },
    execArgv: [],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  const exit = new Promise<ExitStatus>(resolve => {
    child.once('close', (code, signal) => {
      process.off('exit', killChild);
      resolve({ code, signal });
    });
  });

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout as Readable).on('line', line => {
      const loggedPort = LISTENING_LOG_PATTERN.exec(line)?.[1];
      if (loggedPort) {
        resolve(loggedPort);
      }
      onLogLine?.(line);
    });
    child.once('error', reject);
    child.once('close', (code, signal) =>
      reject(
        new Error(`${file} exited with ${signal ?? code} before listening`),
      ),
    );
  });

  return {
    url: `https://localhost:${port}`,
    pid: child.pid,
    exit,
    sendMessage(message) {
      child.send(message, () => undefined);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
