import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The height of a keyboard that was already open at mount, and 0 from its next event on.
 * KeyboardAvoidingView reacts only to events, and Android emits none when only the focus moves.
 */
export function useInitialKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    setHeight(Keyboard.metrics()?.height ?? 0);
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
