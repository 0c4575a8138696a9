import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../test/app/renderComponent';
import { AmountField } from './AmountField';

const COP = { currency: 'COP', currency_decimals: 0 };
const MXN = { currency: 'MXN', currency_decimals: 2 };

function renderAmountField(currency, locale) {
  function Form() {
    const [value, setValue] = useState('');
    return (
      <AmountField
        label="Amount"
        currency={currency}
        value={value}
        onChangeText={setValue}
      />
    );
  }
  renderComponent(<Form />, locale);
  return screen.getByLabelText('Amount');
}

const AMOUNT_FORMS = ['10000', '10.000', '10,000', '$ 10.000', '10.000,00'];

describe.each(['type', 'paste'])('AmountField on %s', method => {
  it.each(AMOUNT_FORMS)('formats %s on blur in English', async text => {
    const input = renderAmountField(COP, 'en');
    await userEvent[method](input, text);
    expect(input).toHaveDisplayValue('$10,000');
  });

  it.each(AMOUNT_FORMS)('formats %s on blur in Spanish', async text => {
    const input = renderAmountField(COP, 'es');
    await userEvent[method](input, text);
    expect(input).toHaveDisplayValue('$10.000');
  });

  it.each(['10.00.0', '1e4', '-5000', '10.000,50'])(
    'leaves the invalid text %s unchanged',
    async text => {
      const input = renderAmountField(COP, 'en');
      await userEvent[method](input, text);
      expect(input).toHaveDisplayValue(text);
    },
  );

  it('keeps the fraction of a two-decimal currency', async () => {
    const input = renderAmountField(MXN, 'en');
    await userEvent[method](input, '1250,5');
    expect(input).toHaveDisplayValue('$1,250.50');
  });
});

it('previews the parsed amount while the field has focus', async () => {
  const input = renderAmountField(COP, 'es');
  await userEvent.type(input, '1500000', { skipBlur: true });
  expect(screen.getByText('$1.500.000')).toBeOnTheScreen();
});
