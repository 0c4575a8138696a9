import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export function enterText(label: string, text: string) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    await act(async () => fireEvent.press(screen.getByText(digit)));
  }
}

/** Requires `jest.useFakeTimers()`. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
