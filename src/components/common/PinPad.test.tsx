import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../test/app/renderComponent';
import { PinPad } from './PinPad';

function renderPinPad(props) {
  const onComplete = jest.fn();
  renderComponent(
    <PinPad label="Enter your PIN" onComplete={onComplete} {...props} />,
  );
  return onComplete;
}

async function pressKeys(names) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
}

jest.useFakeTimers();

describe('PinPad', () => {
  it('submits on the fourth digit', async () => {
    const onComplete = renderPinPad();
    await pressKeys('0792');
    expect(onComplete.mock.calls).toEqual([['0792']]);
  });

  it('deletes the last digit', async () => {
    const onComplete = renderPinPad();
    await pressKeys(['0', '5', 'Delete last digit', '7', '9', '2']);
    expect(onComplete.mock.calls).toEqual([['0792']]);
  });

  it('starts empty for the next attempt', async () => {
    const onComplete = renderPinPad();
    await pressKeys('55550792');
    expect(onComplete.mock.calls).toEqual([['5555'], ['0792']]);
  });

  it('labels the dots with the digit count', async () => {
    renderPinPad();
    await pressKeys('07');
    expect(screen.getByLabelText('2 of 4 digits entered')).toBeOnTheScreen();
  });

  it.each(['loading', 'disabled'])('ignores presses while %s', async prop => {
    const onComplete = renderPinPad({ [prop]: true });
    await pressKeys('0792');
    expect(onComplete).not.toHaveBeenCalled();
  });
});
