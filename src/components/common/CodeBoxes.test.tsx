import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../../test/app/renderComponent';
import { CodeBoxes } from './CodeBoxes';

function renderCodeBoxes(length) {
  const onComplete = jest.fn();
  function Form() {
    const [value, setValue] = useState('');
    return (
      <CodeBoxes
        label="Code"
        length={length}
        value={value}
        onChangeText={setValue}
        onComplete={onComplete}
      />
    );
  }
  renderComponent(<Form />);
  return { input: screen.getByLabelText('Code'), onComplete };
}

describe('CodeBoxes', () => {
  it.each(['012345', '01234567'])(
    'submits %s on its last digit',
    async code => {
      const { input, onComplete } = renderCodeBoxes(code.length);
      await userEvent.type(input, code);
      expect(onComplete.mock.calls).toEqual([[code]]);
    },
  );

  it('submits a pasted code without its whitespace', async () => {
    const { input, onComplete } = renderCodeBoxes(6);
    await userEvent.paste(input, ' 012 345\n');
    expect(onComplete.mock.calls).toEqual([['012345']]);
  });

  it('replaces partial input with a code pasted after it', async () => {
    const { input, onComplete } = renderCodeBoxes(6);
    await userEvent.type(input, '99');
    fireEvent.changeText(input, '99012345');
    expect(onComplete.mock.calls).toEqual([['012345']]);
  });

  it('does not resubmit on an extra digit', async () => {
    const { input, onComplete } = renderCodeBoxes(6);
    await userEvent.type(input, '0123456');
    expect(onComplete).toHaveBeenCalledTimes(1);
  });

  it('does not submit part of a longer pasted code', async () => {
    const { input, onComplete } = renderCodeBoxes(6);
    await userEvent.paste(input, '01234567');
    expect(onComplete).not.toHaveBeenCalled();
  });
});
