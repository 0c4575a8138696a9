// Each message follows its variable's name in the error, and never quotes the value.
import { z } from 'zod';
import { databaseUrlSchema } from './database';
import { pinCodeKeysSchema, secretKeySchema } from './keys';
import { certificateSchema, privateKeySchema } from './pem';

const LOG_LEVELS = [
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
  'silent',
] as const;
const MAX_RATE_LIMIT = 1_000_000_000;
const MIN_METRICS_TOKEN_LENGTH = 16;

function createIntegerSchema(min: number, max: number) {
  return z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be an integer from ${min} to ${max}`,
    )
    .transform(Number);
}

function createUrlSchema(isAllowed: (url: URL) => boolean, message: string) {
  return z.string().refine(text => {
    if (!URL.canParse(text)) {
      return false;
    }
    const url = new URL(text);
    return url.hostname !== '' && !url.search && !url.hash && isAllowed(url);
  }, message);
}

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustedProxiesSchema = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .refine(
    addresses =>
      addresses.every(address => proxyAddressSchema.safeParse(address).success),
    'must be comma-separated IP addresses or CIDR ranges',
  )
  .refine(
    addresses => !addresses.some(address => address.endsWith('/0')),
    'must not include a /0 range, which trusts every client',
  );

const senderSchema = z
  .string()
  .regex(
    /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
    'must have the form sender@example.com or Name <sender@example.com>',
  );

const bearerTokenSchema = z
  .string()
  .regex(/^[!-~]+$/, 'must be printable ASCII without spaces');

export const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535).default(8443),
  TLS_CERT: certificateSchema.optional(),
  TLS_KEY: privateKeySchema.optional(),
  TRUSTED_PROXIES: trustedProxiesSchema.default([]),

  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(10),

  PROVIDER_URL: createUrlSchema(
    url => url.protocol === 'https:' && !url.username && !url.password,
    'must be an https:// URL without credentials or a query',
  ),
  PROVIDER_API_KEY: bearerTokenSchema,
  PROVIDER_CA: certificateSchema.optional(),
  // The maximum keeps a queued order from being sent after its 2-minute expiry.
  PROVIDER_TIMEOUT_MS: createIntegerSchema(1, 90_000).default(60_000),

  SMTP_URL: createUrlSchema(
    url => url.protocol === 'smtps:' || url.protocol === 'smtp:',
    'must be an smtps:// (implicit TLS) or smtp:// (STARTTLS) URL with a percent-encoded password and no query',
  ),
  SMTP_FROM: senderSchema,
  SMTP_CA: certificateSchema.optional(),

  SECRET_KEY: secretKeySchema,
  PIN_CODE_KEYS: pinCodeKeysSchema,

  SALE_RESPONSE_TIMEOUT_MS: createIntegerSchema(1, 10_000).default(9000),
  // Mobile carriers put many phones behind one address.
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, MAX_RATE_LIMIT).default(6000),
  AUTH_RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, MAX_RATE_LIMIT).default(
    120,
  ),
  MAX_EVENT_LOOP_DELAY_MS: createIntegerSchema(0, 60_000).default(1000),
  METRICS_TOKEN: bearerTokenSchema
    .min(
      MIN_METRICS_TOKEN_LENGTH,
      `must have at least ${MIN_METRICS_TOKEN_LENGTH} characters`,
    )
    .optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});
