import { describe, expect, test } from 'vitest';
import {
  countOutcomes,
  createUnknownEmail,
  repeatRequest,
} from '../../../test/support/attempts';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { deliverMail, readMailedCode } from '../../../test/support/mail';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { HOUR_MS, MINUTE_MS } from '../clock';

const server = setUpTestServer();

const signIn = body => server.api.auth.signIn({ body });
const requestCode = email =>
  server.api.auth.requestSignInCode({ body: { email } });

async function receiveCode(email) {
  await requestCode(email);
  return readMailedCode(server, email);
}

async function signInAndGetAccount(body) {
  const { token } = await signIn(body);
  return server.createClient(token).account.getAccount();
}

describe('with a password', () => {
  test('the e-mail is trimmed and case-insensitive', async () => {
    const { email, password, userId } = await server.createShop();
    const account = await signInAndGetAccount({
      email: ` ${email.toUpperCase()} `,
      password,
    });
    expect(account.id).toBe(userId);
  });

  test("the first sign-in saves the device's language, and later ones keep it", async () => {
    const { email, password } = await server.createShop();
    await signIn({ email, password, locale: 'en' });
    const account = await signInAndGetAccount({
      email,
      password,
      locale: 'es',
    });
    expect(account.locale).toBe('en');
  });

  test('the database holds an argon2id hash and neither the password nor the token', async () => {
    const { email, password } = await server.createShop();
    const { token } = await signIn({ email, password });
    const dump = await dumpDatabase(server.db);
    expect(dump).toContain('$argon2id$');
    expect(dump).not.toContain(password);
    expect(dump).not.toContain(token);
  });

  test.each([{}, { password: 'a long password', code: '123456' }])(
    'the credentials %j are invalid',
    async credentials => {
      await expect(
        signIn({ email: createUnknownEmail(), ...credentials }),
      ).rejects.toMatchObject({ code: 'invalid_request' });
    },
  );
});

describe('with a one-time code', () => {
  test('the mailed code signs in', async () => {
    const { email, userId } = await server.createShop();
    const code = await receiveCode(email);
    server.clock.advance(10 * MINUTE_MS - 1);
    expect((await signInAndGetAccount({ email, code })).id).toBe(userId);
  });

  test('a code expires after 10 minutes', async () => {
    const { email } = await server.createShop();
    const code = await receiveCode(email);
    server.clock.advance(10 * MINUTE_MS);
    await expect(signIn({ email, code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('a code works once, also in parallel', async () => {
    const { email } = await server.createShop();
    const code = await receiveCode(email);
    const requests = Array.from({ length: 4 }, () => signIn({ email, code }));
    expect(await countOutcomes(requests)).toEqual({ ok: 1, invalid_code: 3 });
  });

  test('a new code replaces the previous one', async () => {
    const { email } = await server.createShop();
    const previousCode = await receiveCode(email);
    await receiveCode(email);
    await expect(signIn({ email, code: previousCode })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('a password reset code does not sign in', async () => {
    const { email } = await server.createShop();
    await server.api.auth.requestPasswordResetCode({ body: { email } });
    const code = await readMailedCode(server, email);
    await expect(signIn({ email, code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('the database holds no readable code while its mail is queued', async () => {
    const { email } = await server.createShop();
    await requestCode(email);
    const dump = await dumpDatabase(server.db);
    const code = await readMailedCode(server, email);
    expect(dump).not.toMatch(new RegExp(`(?<![\\da-f])${code}(?![\\da-f])`));
  });
});

describe('code requests', () => {
  test.each([
    ['en', 'Your Ramal sign-in code'],
    ['es', 'Tu código para ingresar a Ramal'],
  ] as const)(
    "the mail is in the account's language: %s",
    async (locale, subject) => {
      const { email } = await server.createShop({ locale });
      await requestCode(email);
      await deliverMail(server);
      expect(await server.smtp.waitForMail({ to: email })).toMatchObject({
        subject,
      });
    },
  );

  test('known and unknown e-mails get the same responses, over the limit too', async () => {
    const { email } = await server.createShop();
    const unknownEmail = createUnknownEmail();
    const [knownResponses, unknownResponses] = await Promise.all([
      repeatRequest(11, () => requestCode(email)),
      repeatRequest(11, () => requestCode(unknownEmail)),
    ]);
    expect(unknownResponses).toEqual(knownResponses);
    expect(knownResponses[10]).toMatchObject({
      code: 'too_many_codes',
      retry_after_seconds: 3600,
    });
  });

  test('parallel requests send one address 10 mails', async () => {
    const { email } = await server.createShop();
    await countOutcomes(Array.from({ length: 25 }, () => requestCode(email)));
    await deliverMail(server);
    expect(server.smtp.mailbox.filter(mail => mail.to === email)).toHaveLength(
      10,
    );
  });

  test('the limit ends after an hour', async () => {
    const { email } = await server.createShop();
    await countOutcomes(Array.from({ length: 11 }, () => requestCode(email)));
    server.clock.advance(HOUR_MS);
    await expect(requestCode(email)).resolves.toEqual({});
  });

  test('an unknown e-mail is neither mailed nor stored', async () => {
    const email = createUnknownEmail();
    await requestCode(email);
    await deliverMail(server);
    expect(server.smtp.mailbox.filter(mail => mail.to === email)).toEqual([]);
    expect(await dumpDatabase(server.db)).not.toContain(email);
  });
});

describe('an invited user', () => {
  async function inviteShop() {
    const distributor = await server.createDistributor();
    const email = createUnknownEmail();
    await distributor.api.businesses.createBusiness({
      body: {
        name: 'Kiosco El Parque',
        tax_id: '900123456',
        contact_name: 'Rosa Díaz',
        phone: '3157770199',
        city: 'Cali',
        email,
        credit_limit_minor: 0,
      },
    });
    return { email, code: await readMailedCode(server, email) };
  }

  test.each(['requestSignInCode', 'requestPasswordResetCode'])(
    'is mailed how to activate after %s',
    async route => {
      const { email } = await inviteShop();
      await server.api.auth[route]({ body: { email } });
      await deliverMail(server);
      const mail = await server.smtp.waitForMail({ to: email });
      expect(mail.text).toContain('toca “Activa tu cuenta”');
    },
  );

  test("keeps the invitation's code after asking for another kind", async () => {
    const { email, code } = await inviteShop();
    await requestCode(email);
    await expect(
      server.api.auth.verifyCode({
        body: { email, code, purpose: 'invitation' },
      }),
    ).resolves.toEqual({});
  });
});
