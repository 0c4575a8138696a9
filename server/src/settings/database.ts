import { isIPv4 } from 'node:net';
import pg, { type PoolConfig } from 'pg';
import { z } from 'zod';

/** The host that pg would connect to, including `?host=` and PGHOST. Opens no connection. */
function resolveHost(connectionString: string): string {
  return new pg.Client({ connectionString }).host;
}

function isLocalHost(host: string): boolean {
  const isUnixSocket = host.startsWith('/');
  return (
    isUnixSocket ||
    host.toLowerCase() === 'localhost' ||
    host === '::1' ||
    (isIPv4(host) && host.startsWith('127.'))
  );
}

function isParsable(connectionString: string): boolean {
  try {
    resolveHost(connectionString);
    return true;
  } catch {
    return false;
  }
}

export const databaseUrlSchema = z
  .string()
  // pg reads an address without a scheme as a database name on the host "base".
  .regex(/^postgres(ql)?:\/\//, {
    error: 'must have the form postgres://user:password@host:5432/database',
    abort: true,
  })
  .refine(
    isParsable,
    'cannot be parsed: percent-encode the password, and check the port and any certificate paths',
  );

/**
 * A remote host gets verified TLS. pg lets an `sslmode` in `databaseUrl`
 * override the `ssl` option returned here.
 */
export function createPoolConfig(
  databaseUrl: string,
  poolSize: number,
): PoolConfig {
  const host = resolveHost(databaseUrl);
  return {
    connectionString: databaseUrl,
    max: poolSize,
    ssl: isLocalHost(host)
      ? false
      : { rejectUnauthorized: true, minVersion: 'TLSv1.2' },
  };
}
