import { fetch } from 'undici';
import { expect, test } from 'vitest';
import { createUnknownEmail } from '../../../../test/support/attempts';
import {
  createWrongDigits,
  readMailedCode,
} from '../../../../test/support/mail';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { getUser } from '../users';

const server = setUpTestServer();

function fetchPage(query = '', options = {}) {
  return fetch(`${server.url}/delete-account${query}`, {
    ...options,
    dispatcher: server.dispatcher,
  });
}

async function submitForm(fields) {
  const response = await fetchPage('?lang=en', {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function receiveCode(email) {
  await submitForm({ email });
  return readMailedCode(server, email);
}

test('the content security policy allows no script', async () => {
  const policy = (await fetchPage()).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/script-src|unsafe/);
});

test.each([
  ['', 'en-US,en;q=0.9', 'en'],
  ['', 'fr-FR', 'es'],
  ['?lang=es', 'en-US', 'es'],
])(
  'query "%s" with Accept-Language %s selects %s',
  async (query, acceptLanguage, expectedLocale) => {
    const response = await fetchPage(query, {
      headers: { 'accept-language': acceptLanguage },
    });
    expect(await response.text()).toContain(`<html lang="${expectedLocale}">`);
  },
);

test('typed markup stays text', async () => {
  expect(await submitForm({ email: '"><b>Marta' })).toContain(
    'value="&quot;&gt;&lt;b&gt;Marta"',
  );
});

test('known and unknown e-mails get the same page', async () => {
  const { email } = await server.createShop();
  const unknownEmail = createUnknownEmail();
  const unknownPage = await submitForm({ email: unknownEmail });
  expect(unknownPage.replaceAll(unknownEmail, email)).toBe(
    await submitForm({ email }),
  );
});

test('wrong codes lead to the sign-in lockout', async () => {
  const { email } = await server.createShop();
  const code = await receiveCode(email);
  for (let attempt = 1; attempt <= 5; attempt++) {
    await submitForm({ email, code: createWrongDigits(code) });
  }
  expect(await submitForm({ email, code })).toContain('Wait 5 minutes');
});

test('a code works once', async () => {
  const { email } = await server.createShop();
  const code = await receiveCode(email);
  await submitForm({ email, code });
  expect(await submitForm({ email, code })).toContain('<p id="error"');
});

test('the user of a removed business can request deletion', async () => {
  const [shop, admin] = [await server.createShop(), await server.createAdmin()];
  await admin.api.businesses.removeBusiness({
    params: { id: shop.businessId },
  });
  await submitForm({ email: shop.email, code: await receiveCode(shop.email) });
  expect(
    (await getUser(server.db, shop.userId)).deletion_requested_at,
  ).not.toBeNull();
});
