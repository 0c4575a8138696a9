import { createPoolConfig } from './database';
import { environmentSchema } from './environmentSchema';
import { isKeyPairMismatched } from './pem';
import type { Settings } from './settings';

type Environment = Record<string, string | undefined>;

/** Names every missing or unsafe variable, without their values. */
export class SettingsError extends Error {
  override name = 'SettingsError';

  constructor(problems: string[]) {
    super(['Invalid settings:', ...new Set(problems)].join('\n  - '));
  }
}

/** Trims values and drops blank ones, so `NAME=` in a .env file means unset. */
function normalizeEnvironment(env: Environment): Environment {
  return Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
}

function findTlsProblems({
  TLS_CERT,
  TLS_KEY,
  TRUSTED_PROXIES,
}: Environment): string[] {
  if (!TLS_CERT && !TLS_KEY && !TRUSTED_PROXIES) {
    return [
      'TLS_CERT and TLS_KEY are required, unless TRUSTED_PROXIES names a proxy that terminates TLS',
    ];
  }
  if (Boolean(TLS_CERT) !== Boolean(TLS_KEY)) {
    return ['TLS_CERT and TLS_KEY must be set together'];
  }
  if (isKeyPairMismatched(TLS_CERT, TLS_KEY)) {
    return ['TLS_KEY does not match the first certificate in TLS_CERT'];
  }
  return [];
}

/** Validates the environment variables, or throws one SettingsError for all of them. */
export function loadSettings(env: Environment): Settings {
  const normalizedEnv = normalizeEnvironment(env);
  const parsed = environmentSchema.safeParse(normalizedEnv);
  const variableProblems = (parsed.error?.issues ?? []).map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${normalizedEnv[name] ? issue.message : 'is required'}`;
  });
  const problems = [...findTlsProblems(normalizedEnv), ...variableProblems];
  if (!parsed.success || problems.length > 0) {
    throw new SettingsError(problems);
  }

  const values = parsed.data;
  return {
    listen: { host: values.HOST, port: values.PORT },
    tls:
      values.TLS_CERT && values.TLS_KEY
        ? { cert: values.TLS_CERT, key: values.TLS_KEY }
        : null,
    trustedProxies: values.TRUSTED_PROXIES,
    database: createPoolConfig(values.DATABASE_URL, values.DATABASE_POOL_SIZE),
    provider: {
      url: values.PROVIDER_URL,
      apiKey: values.PROVIDER_API_KEY,
      ca: values.PROVIDER_CA,
      timeoutMs: values.PROVIDER_TIMEOUT_MS,
    },
    smtp: { url: values.SMTP_URL, from: values.SMTP_FROM, ca: values.SMTP_CA },
    secretKey: values.SECRET_KEY,
    pinCodeKeys: values.PIN_CODE_KEYS,
    saleResponseTimeoutMs: values.SALE_RESPONSE_TIMEOUT_MS,
    rateLimits: {
      requestsPerMinute: values.RATE_LIMIT_PER_MINUTE,
      authRequestsPerMinute: values.AUTH_RATE_LIMIT_PER_MINUTE,
    },
    maxEventLoopDelayMs: values.MAX_EVENT_LOOP_DELAY_MS,
    metricsToken: values.METRICS_TOKEN ?? null,
    logLevel: values.LOG_LEVEL,
  };
}
