import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { renderComponent } from '../../../test/app/renderComponent';
import { Screen } from './Screen';

const KEYBOARD_HEIGHT = 280;

function emitKeyboardEvent(eventName, height = 0) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

describe('Screen mounted while the keyboard is open', () => {
  beforeEach(() => {
    // The first use loads the lazy Keyboard module, which then records the events.
    Keyboard.dismiss();
    emitKeyboardEvent('keyboardDidShow', KEYBOARD_HEIGHT);
    renderComponent(<Screen testID="screen">{null}</Screen>);
  });

  it('ends above the keyboard', () => {
    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT,
    });
  });

  it.each(['keyboardDidHide', 'keyboardDidShow'])(
    'removes that padding on %s',
    eventName => {
      emitKeyboardEvent(eventName);
      expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
    },
  );
});
