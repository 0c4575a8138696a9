import { createServer, Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { createCertificates } from '../../../dev/certificates';
import { listenDuringTest } from '../../../test/transport/listenDuringTest';
import { createPoolConfig } from './database';

function usesTls(databaseUrl) {
  return Boolean(new pg.Client(createPoolConfig(databaseUrl, 2)).ssl);
}

/** Connects with a remote host's settings, through a socket redirected to a local stub. */
async function connectToRemoteStub(handleTlsRequest) {
  const server = createServer(socket =>
    socket.once('data', () => handleTlsRequest(socket)),
  );
  const port = await listenDuringTest(server);
  class RedirectedSocket extends Socket {
    connect() {
      return super.connect(port, '127.0.0.1');
    }
  }
  const client = new pg.Client({
    ...createPoolConfig('postgres://ramal@db.example.test/ramal', 2),
    stream: () => new RedirectedSocket(),
  });
  await client.connect();
}

describe('a database on this host', () => {
  it.each([
    'postgres://localhost/ramal',
    'postgres://127.0.0.1:5433/ramal',
    'postgres://[::1]/ramal',
    'postgres://ramal@/ramal?host=/var/run/postgresql',
    'postgres://%2Fvar%2Frun%2Fpostgresql/ramal',
  ])('needs no TLS: %s', databaseUrl => {
    expect(usesTls(databaseUrl)).toBe(false);
  });

  it('gets TLS when its address asks for it', () => {
    expect(usesTls('postgres://localhost/ramal?sslmode=verify-full')).toBe(
      true,
    );
  });
});

describe('a database on another host', () => {
  it.each([
    'postgres://db.example.test/ramal',
    'postgres://192.0.2.10/ramal',
    'postgres://127.0.0.1.example.test/ramal',
    'postgres://localhost/ramal?host=db.example.test',
  ])('gets TLS: %s', databaseUrl => {
    expect(usesTls(databaseUrl)).toBe(true);
  });

  it('gets no TLS when its address disables it', () => {
    expect(usesTls('postgres://db.example.test/ramal?sslmode=disable')).toBe(
      false,
    );
  });

  it('is refused when it offers no TLS', async () => {
    await expect(
      connectToRemoteStub(socket => socket.end('N')),
    ).rejects.toThrow('does not support SSL');
  });

  it('is refused when its certificate is untrusted', async () => {
    const { cert, key } = await createCertificates({
      hosts: ['db.example.test'],
    });
    const connection = connectToRemoteStub(socket => {
      socket.write('S');
      new TLSSocket(socket, { isServer: true, cert, key }).on(
        'error',
        () => {},
      );
    });
    await expect(connection).rejects.toMatchObject({
      code: 'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
    });
  });
});
