import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../test/app/renderComponent';
import { PhoneField } from './PhoneField';

function renderPhoneField() {
  const onComplete = jest.fn();
  function Form() {
    const [value, setValue] = useState('');
    return (
      <PhoneField
        label="Phone"
        callingCode="57"
        value={value}
        onChangeText={setValue}
        onComplete={onComplete}
      />
    );
  }
  renderComponent(<Form />);
  return { input: screen.getByLabelText('Phone'), onComplete };
}

const PHONE_FORMS = [
  '3001234567',
  '300 123 4567',
  '(300) 123-4567',
  '+57 300 123 4567',
  '\u202a+57 300 123 4567\u202c',
];

describe.each(['type', 'paste'])('PhoneField on %s', method => {
  it.each(PHONE_FORMS)('normalizes %j', async text => {
    const { input } = renderPhoneField();
    await userEvent[method](input, text);
    expect(input).toHaveDisplayValue('300 123 4567');
  });

  it('keeps an eleventh digit', async () => {
    const { input } = renderPhoneField();
    await userEvent[method](input, '30012345678');
    expect(input).toHaveDisplayValue('300 123 45678');
  });

  it('calls onComplete once for a number with its calling code', async () => {
    const { input, onComplete } = renderPhoneField();
    await userEvent[method](input, '+57 300 123 4567');
    expect(onComplete).toHaveBeenCalledTimes(1);
  });
});

it('does not call onComplete for ten digits that include the calling code', async () => {
  const { input, onComplete } = renderPhoneField();
  await userEvent.type(input, '+57 300 123 45');
  expect(onComplete).not.toHaveBeenCalled();
});

it('deletes across a group separator', async () => {
  const { input } = renderPhoneField();
  await userEvent.type(input, '3001{Backspace}{Backspace}');
  expect(input).toHaveDisplayValue('30');
});
