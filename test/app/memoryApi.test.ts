import { getRuntime } from '../../src/services';
import { createAppServices } from '../../src/services/appServices';
import { createFakeAdapter, createFakePlatform } from './support/fakePlatform';
import { createMemoryApi } from './support/memoryApi';

function createNetwork() {
  const api = createMemoryApi();
  const distributor = api.createOwner({
    is_distributor: true,
    balance_minor: 100_000,
  });
  const seller = api.createOwner({
    parent_business_id: distributor.business.id,
    balance_minor: 50_000,
  });
  const { httpClient } = getRuntime(
    createFakePlatform({ httpAdapter: createFakeAdapter(api.handleRequest) }),
  );
  const createServices = user =>
    createAppServices(request =>
      httpClient.sendRequest(request, { token: user?.token }),
    );
  return { api, distributor, seller, createServices };
}

test('five failed sign-ins lock the sixth out', async () => {
  const { seller, createServices } = createNetwork();
  const signIn = password =>
    createServices().auth.signIn({
      body: { email: seller.account.email, password },
    });
  await Promise.allSettled(Array.from({ length: 5 }, () => signIn('wrong')));
  await expect(signIn(seller.password)).rejects.toMatchObject({
    code: 'sign_in_locked',
  });
});

test('a mailed sign-in code works once', async () => {
  const { api, seller, createServices } = createNetwork();
  const { auth } = createServices();
  await auth.requestSignInCode({ body: { email: seller.account.email } });
  const [{ email, code }] = api.state.mailedCodes;
  await expect(auth.signIn({ body: { email, code } })).resolves.toEqual({
    token: seller.token,
  });
  await expect(auth.signIn({ body: { email, code } })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('a password reset code does not sign in', async () => {
  const { api, seller, createServices } = createNetwork();
  const { auth } = createServices();
  await auth.requestPasswordResetCode({
    body: { email: seller.account.email },
  });
  const [{ email, code }] = api.state.mailedCodes;
  await expect(auth.signIn({ body: { email, code } })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('a repeated client_request_id returns the original sale', async () => {
  const { api, seller, createServices } = createNetwork();
  const { sales } = createServices(seller);
  const body = {
    client_request_id: crypto.randomUUID(),
    product_id: api.createProduct().id,
    target: '3105550142',
    amount_minor: 10_000,
  };
  const original = await sales.createSale({ body });
  expect(await sales.createSale({ body })).toEqual(original);
  expect(seller.business.balance_minor).toBe(40_500);
});

test('a new business is listed as pending activation', async () => {
  const { distributor, createServices } = createNetwork();
  const { businesses } = createServices(distributor);
  await businesses.createBusiness({
    body: {
      name: 'Papelería El Sol',
      tax_id: '901.222.333-4',
      contact_name: 'Luz Mena',
      phone: '300 123 4567',
      city: 'Cali',
      email: 'sol@example.com',
    },
  });
  const { items } = await businesses.listBusinesses({
    query: { status: 'pending_activation' },
  });
  expect(items).toMatchObject([
    { name: 'Papelería El Sol', phone: '3001234567' },
  ]);
});

test("a transfer appears in the recipient's transactions", async () => {
  const { distributor, seller, createServices } = createNetwork();
  await createServices(distributor).transfers.createTransfer({
    body: {
      client_request_id: crypto.randomUUID(),
      from_business_id: distributor.business.id,
      to_business_id: seller.business.id,
      amount_minor: 30_000,
      pin: distributor.pin,
    },
  });
  const { items } = await createServices(seller).transactions.listTransactions({
    query: { type: 'transfer' },
  });
  expect(items).toMatchObject([
    { kind: 'transfer_in', balance_after_minor: 80_000 },
  ]);
});

test('a balance request reaches the distributor', async () => {
  const { distributor, seller, createServices } = createNetwork();
  await createServices(seller).balanceRequests.createBalanceRequest({
    body: { amount_minor: 20_000 },
  });
  const page = await createServices(
    distributor,
  ).balanceRequests.listBalanceRequests({ query: { status: 'open' } });
  expect(page.open_totals).toEqual({ request_count: 1, amount_minor: 20_000 });
});

test('a deletion request deactivates the account', async () => {
  const { seller, createServices } = createNetwork();
  await createServices(seller).account.requestDeletion();
  const body = { email: seller.account.email, password: seller.password };
  await expect(createServices().auth.signIn({ body })).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});
