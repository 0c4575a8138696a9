import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { authenticateToken } from './sessions';

const server = setUpTestServer();

test('each token of a batch resolves to its own user, or to none', async () => {
  const shop = await server.createShop();
  const admin = await server.createAdmin();

  const outcomes = await Promise.all(
    [admin.token, 'unknown', shop.token, admin.token].map(token =>
      authenticateToken(server.context, token).then(
        user => user.id,
        error => error.code,
      ),
    ),
  );

  expect(outcomes).toEqual([
    admin.userId,
    'unauthorized',
    shop.userId,
    admin.userId,
  ]);
});
