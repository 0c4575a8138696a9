import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderComponent } from '../../../test/app/renderComponent';
import { Button } from './Button';
import { Sheet } from './Sheet';

const FRAME_MS = 16;
const FRAMES_PER_SECOND = 60;

jest.useFakeTimers();

/** Advances one frame per act(), so effects can start the next animation. */
async function finishAnimations() {
  for (let frame = 0; frame < FRAMES_PER_SECOND; frame += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

function SheetPair({ visibleTitle }) {
  return ['First', 'Second'].map(title => (
    <Sheet
      key={title}
      title={title}
      visible={title === visibleTitle}
      onClose={jest.fn()}
    />
  ));
}

describe('Sheet', () => {
  it('waits for the previous sheet to leave before presenting', async () => {
    renderComponent(<SheetPair visibleTitle="First" />);
    await finishAnimations();
    screen.rerender(<SheetPair visibleTitle="Second" />);
    expect(screen.queryByText('Second')).toBeNull();
    await finishAnimations();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('retains its content while closing', async () => {
    renderComponent(<Sheet visible title="Transfer" onClose={jest.fn()} />);
    await finishAnimations();
    screen.rerender(<Sheet visible={false} title="" onClose={jest.fn()} />);
    expect(screen.getByText('Transfer')).toBeOnTheScreen();
  });

  it('ignores presses while closing', async () => {
    const onPress = jest.fn();
    const props = {
      title: 'Transfer',
      onClose: jest.fn(),
      footer: <Button label="Confirm" onPress={onPress} />,
    };
    renderComponent(<Sheet {...props} visible />);
    await finishAnimations();
    screen.rerender(<Sheet {...props} visible={false} />);
    await userEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with dismissible=%s calls onClose %i times on the back button',
    async (dismissible, expectedCallCount) => {
      const onClose = jest.fn();
      renderComponent(
        <Sheet
          visible
          title="Transfer"
          dismissible={dismissible}
          onClose={onClose}
        />,
      );
      await finishAnimations();
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
      expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
