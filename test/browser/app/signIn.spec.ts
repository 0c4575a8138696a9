import {
  expect,
  expectAccessible,
  readStoredText,
  setAirplaneMode,
  submitSignIn,
  test,
} from '../support';

async function failSignIn(page, email) {
  const response = page.waitForResponse('**/auth/sign-in');
  await submitSignIn(page, { email, password: 'not the password' });
  await response;
}

async function triggerLockout(page, email) {
  for (let attempt = 1; attempt <= 5; attempt++) {
    await failSignIn(page, email);
  }
}

test('a seller signs in and sees the balance', async ({
  server,
  openPhone,
}) => {
  const shop = await server.createShop({ balance_minor: 248_500 });
  const page = await openPhone();
  await submitSignIn(page, { ...shop, email: ` ${shop.email.toUpperCase()} ` });
  await expect(
    page.getByRole('heading', { name: 'Hello, Marta' }),
  ).toBeVisible();
  await expect(page.getByTestId('home-balance')).toHaveText('$248,500');
});

test('unencrypted storage holds neither the token nor the password', async ({
  server,
  openPhone,
}) => {
  const shop = await server.createShop();
  const page = await openPhone();
  const response = page.waitForResponse('**/auth/sign-in');
  await submitSignIn(page, shop);
  const { token } = await (await response).json();
  await expect.poll(() => readStoredText(page)).toContain('Marta');
  expect(await readStoredText(page)).not.toContain(token);
  expect(await readStoredText(page)).not.toContain(shop.password);
});

test('invalid input is reported under its field', async ({ openPhone }) => {
  const page = await openPhone();
  await submitSignIn(page, { email: 'marta@', password: '' });
  await expect(page.getByText('Enter an e-mail like')).toBeVisible();
  await expect(page.getByText('Enter your password.')).toBeVisible();
});

test('a wrong password is reported', async ({ server, openPhone }) => {
  const shop = await server.createShop();
  const page = await openPhone();
  await failSignIn(page, shop.email);
  await expect(page.getByRole('alert')).toHaveText(
    'The e-mail or password is wrong.',
  );
});

test('five failures lock sign-in until the countdown ends', async ({
  server,
  openPhone,
}) => {
  const shop = await server.createShop();
  const page = await openPhone();
  await page.clock.install();
  await triggerLockout(page, shop.email);
  await expect(page.getByRole('alert')).toContainText('Wait 5 minutes');
  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeDisabled();

  await page.clock.fastForward('02:05');
  await expect(page.getByText(/Try again in 2:\d\d/)).toBeVisible();

  await page.clock.fastForward('03:00');
  server.clock.advance(305_000);
  await submitSignIn(page, shop);
  await expect(page.getByTestId('home-balance')).toBeVisible();
});

test('a lockout does not block another e-mail', async ({
  server,
  openPhone,
}) => {
  const [lockedShop, otherShop] = [
    await server.createShop(),
    await server.createShop(),
  ];
  const page = await openPhone();
  await triggerLockout(page, lockedShop.email);
  await submitSignIn(page, otherShop);
  await expect(page.getByTestId('home-balance')).toBeVisible();
});

test('signing in offline reports the connection', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await setAirplaneMode(page, true);
  await submitSignIn(page, await server.createShop());
  await expect(page.getByRole('alert')).toContainText('Check your connection');
});

test('an http:// API address sends no request', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await page.goto(`/?apiUrl=${server.url.replace('https', 'http')}`);
  await submitSignIn(page, await server.createShop());
  await expect(page.getByRole('alert')).toContainText('not secure');
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});

test("Sign-in uses the phone's language", async ({ openPhone }) => {
  const page = await openPhone(undefined, { locale: 'es-CO' });
  await expect(
    page.getByRole('heading', { name: 'Ingresa a Ramal' }),
  ).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Sign-in is accessible in the ${colorScheme} theme`, async ({
    openPhone,
  }) => {
    const page = await openPhone(undefined, { colorScheme });
    await page.getByRole('heading', { name: 'Sign in to Ramal' }).waitFor();
    await expectAccessible(page);
  });
}
