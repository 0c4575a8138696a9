import { PIN_PRODUCT } from '../../support/fixtures';
import {
  expect,
  expectAccessible,
  readDeviceOutput,
  readStoredText,
  setAirplaneMode,
  setAppState,
  test as base,
} from '../support';
import { getButton } from './controls';
import {
  confirmSale,
  createNamedProduct,
  expectResult,
  openSaleForm,
} from './sellingSteps';

const MASK = '•••• •••• ••••';

const test = base.extend({
  async sellPins({ server, openPhone }, provide) {
    await provide(async quantity => {
      const product = await createNamedProduct(server, PIN_PRODUCT);
      const shop = await server.createShop({ balance_minor: 200_000 });
      const page = await openPhone(shop);
      await openSaleForm(page, product);
      for (let count = 1; count < quantity; count++) {
        await getButton(page, 'Increase').click();
      }
      await confirmSale(page);
      await page.getByTestId('sale-result').waitFor();
      return { page, shop };
    });
  },
});

async function fetchSoldPins({ api }) {
  const { items } = await api.transactions.listTransactions({
    query: { type: 'sale' },
  });
  const { pins } = await api.sales.revealPinCodes({
    params: { id: items[0].id },
  });
  return pins;
}

function waitForStoredCode(page, code) {
  return expect.poll(() => readStoredText(page, 'secureStore')).toContain(code);
}

test('two PINs appear masked and are revealed one at a time', async ({
  sellPins,
}) => {
  const { page, shop } = await sellPins(2);
  await expectResult(page, '2 PINs sold');
  await expect(page.getByTestId('pin-code')).toHaveText([MASK, MASK]);

  await getButton(page, 'Reveal code 2').click();
  const pins = await fetchSoldPins(shop);
  await expect(page.getByTestId('pin-code')).toHaveText([MASK, pins[1].code]);
  await expectAccessible(page);
});

test('copy and share output a masked code with its serial, expiry and instructions', async ({
  sellPins,
}) => {
  const { page, shop } = await sellPins(2);
  await getButton(page, 'Copy code 1').click();
  await getButton(page, 'Share code 2').click();
  const patterns = (await fetchSoldPins(shop)).map(
    ({ code, serial, instructions }) =>
      expect.stringMatching(
        `Code: ${code}\nSerial: ${serial}\nExpires: .+\n${instructions}`,
      ),
  );

  await expect
    .poll(() => readDeviceOutput(page))
    .toMatchObject({ copiedTexts: [patterns[0]], sharedTexts: [patterns[1]] });
});

test("a sold code is in the secure store and absent from the phone's storage", async ({
  sellPins,
}) => {
  const { page, shop } = await sellPins(1);
  const [{ code }] = await fetchSoldPins(shop);
  await getButton(page, 'Reveal code 1').click();
  await waitForStoredCode(page, code);
  // Moving to the background writes the whole cache.
  await setAppState(page, 'background');

  const storedText = await readStoredText(page);
  expect(storedText).toContain('Netflix');
  expect(storedText).not.toContain(code);
});

test('the codes of a sale that succeeds after pending open offline after a restart', async ({
  server,
  sellPins,
}) => {
  server.provider.setMode('pending');
  const { page, shop } = await sellPins(1);
  await getButton(page, 'Home').click();
  server.provider.setMode('succeed');
  server.clock.advance(5_000);
  await getButton(page, /^1 PIN sold/).waitFor();
  const [{ code }] = await fetchSoldPins(shop);
  await waitForStoredCode(page, code);

  await setAirplaneMode(page, true);
  await page.reload();
  await getButton(page, /^1 PIN sold/).click();
  await getButton(page, 'Reveal code 1').click();
  await expect(page.getByTestId('pin-code')).toHaveText(code);
});
