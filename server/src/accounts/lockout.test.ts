import { beforeAll, describe, expect, test } from 'vitest';
import {
  countOutcomes,
  createUnknownEmail,
  repeatRequest,
} from '../../../test/support/attempts';
import { createWrongDigits, readMailedCode } from '../../../test/support/mail';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MINUTE_MS } from '../clock';

const WRONG_PASSWORD = 'not the password';
const server = setUpTestServer();
let secondServer;

beforeAll(async () => {
  secondServer = await server.startInstance();
});

/** Sends 50 parallel requests, half to each server, and counts their outcomes. */
function sendToBothServers(sendRequest, token?) {
  return countOutcomes(
    Array.from({ length: 50 }, (_, index) =>
      sendRequest([server, secondServer][index % 2].createClient(token), index),
    ),
  );
}

describe('the sign-in lockout', () => {
  const signIn = body => server.api.auth.signIn({ body });
  const failSignIns = (count, email) =>
    repeatRequest(count, () => signIn({ email, password: WRONG_PASSWORD }));

  async function receiveCode(email) {
    await server.api.auth.requestSignInCode({ body: { email } });
    return readMailedCode(server, email);
  }

  test('after 5 failures the correct password gets 429 with the retry time', async () => {
    const { email, password } = await server.createShop();
    await failSignIns(5, email);
    server.clock.advance(MINUTE_MS);
    await expect(signIn({ email, password })).rejects.toMatchObject({
      status: 429,
      code: 'sign_in_locked',
      details: { retry_after_seconds: 240 },
    });
  });

  test('a correct code refused by the lockout works once it ends', async () => {
    const { email } = await server.createShop();
    const code = await receiveCode(email);
    await repeatRequest(5, () =>
      signIn({ email, code: createWrongDigits(code) }),
    );
    await expect(signIn({ email, code })).rejects.toMatchObject({
      code: 'sign_in_locked',
    });
    server.clock.advance(5 * MINUTE_MS);
    await expect(signIn({ email, code })).resolves.toHaveProperty('token');
  });

  test('50 parallel password and code guesses on two servers get 5 attempts', async () => {
    const { email } = await server.createShop();
    const code = createWrongDigits(await receiveCode(email));
    const outcomes = await sendToBothServers((api, index) =>
      api.auth.signIn({
        body: index % 3 ? { email, code } : { email, password: WRONG_PASSWORD },
      }),
    );
    const {
      invalid_code = 0,
      invalid_credentials = 0,
      sign_in_locked,
    } = outcomes;
    expect([invalid_code + invalid_credentials, sign_in_locked]).toEqual([
      5, 45,
    ]);
  });

  test('known and unknown e-mails get the same responses', async () => {
    const { email } = await server.createShop();
    expect(await failSignIns(6, createUnknownEmail())).toEqual(
      await failSignIns(6, email),
    );
  });

  test('asking for a sign-in code does not reset the count', async () => {
    const { email } = await server.createShop();
    await failSignIns(4, email);
    await receiveCode(email);
    expect(await failSignIns(1, email)).toMatchObject([{ attempts_left: 0 }]);
  });

  test('asking for a PIN reset code does not reset the count', async () => {
    const { email, password, api } = await server.createShop();
    await failSignIns(4, email);
    await api.account.requestPinResetCode({ body: { password } });
    expect(await failSignIns(1, email)).toMatchObject([{ attempts_left: 0 }]);
  });

  test('signing in resets the count', async () => {
    const { email, password } = await server.createShop();
    await failSignIns(4, email);
    await signIn({ email, password });
    expect(await failSignIns(1, email)).toMatchObject([{ attempts_left: 4 }]);
  });

  test('signing in between guesses does not allow unlimited guesses at one code', async () => {
    const { email, password } = await server.createShop();
    const code = await receiveCode(email);
    for (let round = 0; round < 3; round++) {
      await repeatRequest(4, () =>
        signIn({ email, code: createWrongDigits(code) }),
      );
      await signIn({ email, password });
    }
    await expect(signIn({ email, code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('a signed-in device keeps working', async () => {
    const shop = await server.createShop({ balance_minor: 5_000 });
    await failSignIns(5, shop.email);
    expect(await shop.getBalance()).toBe(5_000);
  });
});

describe('the PIN lock', () => {
  const verifyPin = (api, pin) => api.account.verifyPin({ body: { pin } });

  test('wrong PINs count down to a 15-minute lock', async () => {
    const { api, pin } = await server.createShop();
    expect(
      await repeatRequest(4, () => verifyPin(api, createWrongDigits(pin))),
    ).toMatchObject([
      { code: 'wrong_pin', attempts_left: 2 },
      { code: 'wrong_pin', attempts_left: 1 },
      { code: 'wrong_pin', attempts_left: 0, retry_after_seconds: 900 },
      { code: 'pin_locked', retry_after_seconds: 900 },
    ]);
  });

  test('the correct PIN is refused until the lock ends', async () => {
    const { api, pin } = await server.createShop();
    await repeatRequest(3, () => verifyPin(api, createWrongDigits(pin)));
    server.clock.advance(15 * MINUTE_MS - 1);
    await expect(verifyPin(api, pin)).rejects.toMatchObject({
      code: 'pin_locked',
    });
    server.clock.advance(1);
    await expect(verifyPin(api, pin)).resolves.toEqual({});
  });

  test('50 parallel guesses on two servers get 3 attempts', async () => {
    const { token, pin } = await server.createShop();
    const outcomes = await sendToBothServers(
      api => verifyPin(api, createWrongDigits(pin)),
      token,
    );
    expect(outcomes).toEqual({ wrong_pin: 3, pin_locked: 47 });
  });

  test('50 parallel correct PINs on two servers all pass', async () => {
    const { token, pin } = await server.createShop();
    expect(await sendToBothServers(api => verifyPin(api, pin), token)).toEqual({
      ok: 50,
    });
  });
});
