/** The server processes under test, and the clock that they follow. */
import { Agent } from 'undici';
import type { AdjustableClock } from '../../dev/adjustableClock';
import type { ApiConnection } from '../../dev/apiClient';
import type { Random } from '../../dev/random';
import {
  startServerProcess,
  type ServerProcess,
} from '../../dev/serverProcess';
import { MINUTE_MS } from '../../server/src/clock';
import type { Report } from './report';

const SERVER_COUNT = 2;
const ERROR_LEVEL_PATTERN = /^{"level":[56]0,/;
/** The only errors that the injected faults may cause in a server's log. */
const EXPECTED_ERROR_PATTERN =
  /57P01|ECONNRESET|EPIPE|Connection terminated|not queryable|Provider request GET|Provider account is empty/;

interface ClusterOptions {
  bundleFile: string;
  environment: Record<string, string>;
  ca: string;
  clock: AdjustableClock;
  report: Report;
}

interface Instance extends ServerProcess, ApiConnection {
  /** Identifies the process's connections in pg_stat_activity. */
  applicationName: string;
}

export class Cluster {
  private readonly instances = new Set<Instance>();
  private readonly startups = new Set<Promise<void>>();
  private startCount = 0;

  constructor(private readonly options: ClusterOptions) {}

  async startServers(): Promise<void> {
    await Promise.all(
      Array.from({ length: SERVER_COUNT }, () =>
        this.trackStartup(this.startInstance()),
      ),
    );
  }

  /** Calls `callback` with a random running server. Waits for one while all are restarting. */
  async callServer<Result>(
    random: Random,
    callback: (instance: Instance) => Promise<Result>,
  ): Promise<Result> {
    while (this.instances.size === 0) {
      if (this.startups.size === 0) {
        throw new Error('No server is running or starting');
      }
      await Promise.race(this.startups);
    }
    return callback(random.pickItem([...this.instances]));
  }

  /** Resolves once the killed server's replacement listens. */
  killServer(random: Random): Promise<void> {
    return this.callServer(random, instance =>
      this.trackStartup(
        this.killInstance(instance).then(() => this.startInstance()),
      ),
    );
  }

  /** Each server's clock lags until it reads the message, as if the clocks were skewed. */
  advanceClock(milliseconds: number): void {
    this.options.clock.advance(milliseconds);
    this.instances.forEach(instance => instance.sendMessage(this.getTime()));
  }

  async close(): Promise<void> {
    await Promise.allSettled(this.startups);
    await Promise.all(
      [...this.instances].map(instance => this.killInstance(instance)),
    );
  }

  private getTime(): string {
    return this.options.clock.now().toISOString();
  }

  private trackStartup(startup: Promise<void>): Promise<void> {
    this.startups.add(startup);
    return startup.finally(() => this.startups.delete(startup));
  }

  private async killInstance(instance: Instance): Promise<void> {
    this.instances.delete(instance);
    await instance.stop('SIGKILL');
    await instance.dispatcher.destroy();
  }

  private async startInstance(): Promise<void> {
    const { bundleFile, environment, ca, report } = this.options;
    const applicationName = `ramal_simulation_${++this.startCount}`;
    const serverProcess = await startServerProcess({
      file: bundleFile,
      environment: {
        ...environment,
        PGAPPNAME: applicationName,
        SIMULATION_TIME: this.getTime(),
      },
      onLogLine(line) {
        if (
          ERROR_LEVEL_PATTERN.test(line) &&
          !EXPECTED_ERROR_PATTERN.test(line)
        ) {
          report.addViolation('servers log no unexpected error', line);
        }
      },
    });
    const dispatcher = new Agent({
      connect: { ca },
      headersTimeout: MINUTE_MS,
    });
    const instance = { ...serverProcess, dispatcher, applicationName };
    instance.sendMessage(this.getTime());
    this.instances.add(instance);
    void instance.exit.then(exitStatus => {
      if (this.instances.delete(instance)) {
        report.addViolation('no server exits by itself', exitStatus);
      }
    });
  }
}
