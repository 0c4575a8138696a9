import { createHash } from 'node:crypto';
import type { Certificates } from './certificates';
import { LOOPBACK_ADDRESS } from './loopback';

export const DEV_PROVIDER_API_KEY = 'ramal-dev-provider-key';

const UNREACHABLE_RATE_LIMIT = '100000000';

export interface DevEnvironmentOptions {
  databaseUrl: string;
  providerUrl: string;
  smtpUrl: string;
  certificates: Certificates;
  /** Ephemeral by default. */
  port?: number;
  providerApiKey?: string;
  /** Variables to add or replace. An empty value unsets one. */
  overrides?: Record<string, string>;
}

/** Deterministic, so that a development database stays readable across runs and processes. */
function deriveDevKey(purpose: string): string {
  return createHash('sha256').update(`ramal-dev:${purpose}`).digest('base64');
}

/** The variables for `loadSettings` in development, tests, the simulation and benchmarks. */
export function createDevEnvironment(
  options: DevEnvironmentOptions,
): Record<string, string> {
  const { certificates } = options;
  return {
    HOST: LOOPBACK_ADDRESS,
    PORT: String(options.port ?? 0),
    TLS_CERT: certificates.cert,
    TLS_KEY: certificates.key,
    DATABASE_URL: options.databaseUrl,
    PROVIDER_URL: options.providerUrl,
    PROVIDER_API_KEY: options.providerApiKey ?? DEV_PROVIDER_API_KEY,
    PROVIDER_CA: certificates.ca,
    SMTP_URL: options.smtpUrl,
    SMTP_FROM: 'Ramal <no-reply@ramal.test>',
    SMTP_CA: certificates.ca,
    SECRET_KEY: deriveDevKey('secret-key'),
    PIN_CODE_KEYS: `1:${deriveDevKey('pin-code-key')}`,
    RATE_LIMIT_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    AUTH_RATE_LIMIT_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    MAX_EVENT_LOOP_DELAY_MS: '0',
    LOG_LEVEL: 'warn',
    ...options.overrides,
  };
}
