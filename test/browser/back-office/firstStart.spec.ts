import { getNetworkDay } from '@ramal/core';
import { MEXICAN_NETWORK } from '../../../dev/networks';
import { getTestLogin } from '../../../dev/testLogins';
import { startBuiltServer } from '../../support/builtServer';
import { waitForMailedCode } from '../../support/mail';
import { activateAccount } from '../app/accountSteps';
import { fillField, pressButton } from '../app/controls';
import { fillBusinessForm, submitTransfer } from '../app/networkSteps';
import { confirmSale, expectResult, fillTopUp } from '../app/sellingSteps';
import {
  confirmWithPin,
  expect,
  fillFields,
  openSection,
  openTab,
  reviewDeposit,
  submitAdminActivation,
  test as base,
} from '../support';
import { compareStatement, importCatalog } from './uploadSteps';

const ADMIN_EMAIL = 'ana@example.com';
const DISTRIBUTOR_EMAIL = 'nidia@example.com';
const SHOP_EMAIL = 'rosa@example.com';
const CATALOG_FILE = [
  'Código;Categoría;Operador;Nombre;Entrega;Valor mínimo;Valor máximo;Descuento',
  'TELCEL;airtime;Telcel;Recarga;Phone;10,00;500,00;5,5',
].join('\n');

const test = base.extend({
  server: [
    async ({}, provide) => {
      // Its currency has two decimals, which the other back office tests do not cover.
      const server = await startBuiltServer(MEXICAN_NETWORK);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test('the built server goes from an empty database to a reconciled sale', async ({
  server,
  openBackOffice,
  openPhone,
}) => {
  test.slow();
  const { password, pin } = getTestLogin('admin');
  const adminPage = await openBackOffice();
  const distributorPage = await openPhone();
  const shopPage = await openPhone();

  async function readInvitation(email: string) {
    return {
      email,
      code: await waitForMailedCode(server.smtp, email),
      password,
      pin,
    };
  }

  await test.step('activate the first admin', async () => {
    await server.runCommand(
      'invite-admin',
      `--email=${ADMIN_EMAIL}`,
      '--name=Ana Ruiz',
      '--locale=en',
    );
    await adminPage.getByRole('link', { name: 'I have an invitation' }).click();
    await submitAdminActivation(adminPage, await readInvitation(ADMIN_EMAIL));
  });

  await test.step('import a catalog', async () => {
    await openSection(adminPage, 'Catalog');
    await importCatalog(adminPage, CATALOG_FILE);
  });

  await test.step('create a distributor', async () => {
    const dialog = adminPage.getByRole('dialog');
    await openSection(adminPage, 'Distributors');
    await adminPage
      .getByRole('button', { name: 'New distributor' })
      .first()
      .click();
    await fillFields(dialog, {
      'Business name': 'Saldo del Bajío',
      'Tax ID': 'SBA-010203-AB1',
      'Owner’s name': 'Nidia Paz',
      Phone: '+52 477 123 4567',
      City: 'León',
      'Login e-mail': DISTRIBUTOR_EMAIL,
    });
    await dialog.locator('[type=submit]').click();
    await activateAccount(
      distributorPage,
      await readInvitation(DISTRIBUTOR_EMAIL),
    );
    await expect(distributorPage.getByTestId('home-balance')).toHaveText(
      '$0.00',
    );
  });

  await test.step('record a deposit', async () => {
    await openSection(adminPage, 'Overview');
    await reviewDeposit(adminPage, {
      distributorName: 'Saldo del Bajío',
      amount: '1,500.50',
      slip: 'BBVA-1',
    });
    await expect(adminPage.getByRole('dialog')).toContainText(
      'Balance after$1,500.50',
    );
    await confirmWithPin(adminPage, pin);
    await expect(distributorPage.getByTestId('home-balance')).toHaveText(
      '$1,500.50',
    );
  });

  await test.step('invite a shop', async () => {
    await openTab(distributorPage, 'Businesses');
    await pressButton(distributorPage, 'Add business');
    await fillBusinessForm(distributorPage, SHOP_EMAIL);
    await fillField(distributorPage, 'Phone', '477 765 4321');
    await pressButton(distributorPage, 'Save and send invitation');
    await activateAccount(shopPage, await readInvitation(SHOP_EMAIL));
  });

  await test.step('transfer balance', async () => {
    await pressButton(distributorPage, 'Transfer balance');
    await submitTransfer(distributorPage, '300.25', pin);
    await expect(shopPage.getByTestId('home-balance')).toHaveText('$300.25');
  });

  await test.step('sell a top-up', async () => {
    await openTab(shopPage, 'Sell');
    await shopPage
      .getByRole('searchbox', { name: 'Search all products' })
      .fill('Telcel');
    await shopPage.getByTestId(/^product-/).click();
    await fillTopUp(shopPage, { phone: '5512345678', amount: '50' });
    await confirmSale(shopPage);
    await expectResult(shopPage, 'Top-up sent');
    await expect(shopPage.getByTestId('result-balance')).toHaveText('$253.00');
  });

  await test.step('reconcile the statement', async () => {
    const today = getNetworkDay(new Date(), MEXICAN_NETWORK.time_zone);
    await openSection(adminPage, 'Reconciliation');
    await compareStatement(
      adminPage,
      server.provider.getStatement(MEXICAN_NETWORK),
      today,
    );
    await adminPage.getByRole('button', { name: 'Save result' }).click();
    await expect(adminPage.getByText('Reconciliation saved')).toBeVisible();
    await openSection(adminPage, 'Reconciliation');
    await expect(
      adminPage.getByRole('table', { name: 'Statements' }),
    ).toContainText(/Everything matches.*\$50\.00/);
  });

  await test.step('check the ledger', async () => {
    await openSection(adminPage, 'Overview');
    await expect(adminPage.getByRole('main')).toContainText('$1,453.25');
    expect(await server.runCommand('check-ledger')).toContain(
      'Wallets hold 145325 minor units',
    );
  });
});
