import type { PoolConfig } from 'pg';
import type { LevelWithSilent } from 'pino';

export interface ProviderSettings {
  url: string;
  apiKey: string;
  /** PEM certificates trusted instead of the public authorities. */
  ca?: string;
  timeoutMs: number;
}

export interface SmtpSettings {
  url: string;
  from: string;
  /** PEM certificates trusted instead of the public authorities. */
  ca?: string;
}

/** An AES-256 key for sold PIN codes. `id` is between 1 and 255. */
export interface PinCodeKey {
  id: number;
  key: Buffer;
}

export interface Settings {
  listen: { host: string; port: number };
  /** PEM text; null when a trusted proxy terminates TLS. */
  tls: { cert: string; key: string } | null;
  /** IP addresses and CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
  database: PoolConfig;
  provider: ProviderSettings;
  smtp: SmtpSettings;
  /** The HMAC key, at least 32 bytes. */
  secretKey: Buffer;
  /** Never empty. The first key encrypts; all of them decrypt. */
  pinCodeKeys: PinCodeKey[];
  /** How long a sale waits for the provider before it returns `pending`. */
  saleResponseTimeoutMs: number;
  /** Limits for each client IP address. */
  rateLimits: { requestsPerMinute: number; authRequestsPerMinute: number };
  /** Requests are refused while the event loop lags by more. 0 never refuses. */
  maxEventLoopDelayMs: number;
  /** Null serves no metrics. */
  metricsToken: string | null;
  logLevel: LevelWithSilent;
}
