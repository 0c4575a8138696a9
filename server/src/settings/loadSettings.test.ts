import { randomBytes } from 'node:crypto';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import {
  createCertificates,
  ensureDevCertificates,
} from '../../../dev/certificates';
import { createDevEnvironment } from '../../../dev/environment';
import { createTemporaryDirectory } from '../../../test/transport/temporaryDirectory';
import { loadSettings, SettingsError } from './loadSettings';

const certificates = await createCertificates();
const otherCertificates = await createCertificates();
const validEnv = createDevEnvironment({
  certificates,
  databaseUrl: 'postgres://localhost/ramal',
  providerUrl: 'https://provider.example.test/v1',
  smtpUrl: 'smtps://mail.example.test',
});

function generateKey(byteCount = 32) {
  return randomBytes(byteCount).toString('base64');
}

function captureError(env) {
  try {
    loadSettings(env);
  } catch (error) {
    expect(error).toBeInstanceOf(SettingsError);
    return error;
  }
  throw new Error('loadSettings accepted the environment');
}

describe('valid settings', () => {
  it('use the defaults for blank variables', () => {
    expect(
      loadSettings({ ...validEnv, PORT: '', LOG_LEVEL: ' ' }),
    ).toMatchObject({
      listen: { port: 8443 },
      trustedProxies: [],
      saleResponseTimeoutMs: 9000,
      metricsToken: null,
      logLevel: 'info',
    });
  });

  it('read PEM values from files', async () => {
    const { cert, key, paths } = await ensureDevCertificates(
      await createTemporaryDirectory(),
    );
    const settings = loadSettings({
      ...validEnv,
      TLS_CERT: paths.cert,
      TLS_KEY: paths.key,
    });
    expect(settings.tls).toEqual({ cert, key });
  });

  it('accept trusted proxies in place of a certificate', () => {
    expect(
      loadSettings({
        ...validEnv,
        TLS_CERT: '',
        TLS_KEY: '',
        TRUSTED_PROXIES: '192.0.2.0/24, ::1',
      }),
    ).toMatchObject({ tls: null, trustedProxies: ['192.0.2.0/24', '::1'] });
  });

  it('keep PIN code keys in the order given', () => {
    const [newKey, oldKey] = [generateKey(), generateKey()];
    const settings = loadSettings({
      ...validEnv,
      PIN_CODE_KEYS: `2:${newKey}, 1:${oldKey}`,
    });
    expect(settings.pinCodeKeys).toEqual([
      { id: 2, key: Buffer.from(newKey, 'base64') },
      { id: 1, key: Buffer.from(oldKey, 'base64') },
    ]);
  });
});

describe('invalid settings', () => {
  it('are all named in one error', () => {
    const { message } = captureError({ PORT: 'https' });
    expect(message.match(/(?<=- )[A-Z_]+/g)).toEqual([
      'TLS_CERT',
      'PORT',
      'DATABASE_URL',
      'PROVIDER_URL',
      'PROVIDER_API_KEY',
      'SMTP_URL',
      'SMTP_FROM',
      'SECRET_KEY',
      'PIN_CODE_KEYS',
    ]);
  });

  it.each([
    ['PROVIDER_URL', 'is plain HTTP', 'http://provider.example.test'],
    ['PROVIDER_URL', 'has no scheme', 'provider.example.test'],
    ['PROVIDER_API_KEY', 'has a line break', 'first\nsecond'],
    ['PROVIDER_CA', 'is a missing file', 'missing-ca.pem'],
    [
      'SMTP_URL',
      'has options in its query',
      'smtp://mail.example.test?ignoreTLS=true',
    ],
    ['SMTP_URL', 'has no scheme', 'mail.example.test:587'],
    ['SMTP_FROM', 'has no address', 'Ramal'],
    ['DATABASE_URL', 'has no scheme', 'localhost:5432/ramal'],
    [
      'DATABASE_URL',
      'has an unescaped password',
      'postgres://ramal:a#b@localhost/ramal',
    ],
    ['SECRET_KEY', 'is short', generateKey(31)],
    ['SECRET_KEY', 'is not random', 'A'.repeat(64)],
    ['PIN_CODE_KEYS', 'has no id', generateKey()],
    ['PIN_CODE_KEYS', 'has id 256', `256:${generateKey()}`],
    ['PIN_CODE_KEYS', 'has a long key', `1:${generateKey(48)}`],
    ['PIN_CODE_KEYS', 'repeats an id', `1:${generateKey()},1:${generateKey()}`],
    ['TLS_KEY', 'is missing', ''],
    ['TLS_KEY', 'belongs to another certificate', otherCertificates.key],
    ['TRUSTED_PROXIES', 'covers every address', '0.0.0.0/0'],
    ['TRUSTED_PROXIES', 'is not an address', 'true'],
    ['SALE_RESPONSE_TIMEOUT_MS', 'exceeds 10 seconds', '10001'],
    ['METRICS_TOKEN', 'is short', 'metrics'],
  ])('include %s when it %s', (name, _title, value) => {
    const [, ...problems] = captureError({
      ...validEnv,
      [name]: value,
    }).message.split('\n');
    expect(problems).toEqual([expect.stringContaining(name)]);
  });

  it('never have their values quoted', () => {
    const env = Object.fromEntries(
      Object.keys(validEnv).map(name => [name, 'leaked value']),
    );
    expect(inspect(captureError(env))).not.toContain('leaked');
  });
});
