import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button and presses it. Promises that the press starts settle inside `act`. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
