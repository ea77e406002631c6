// Each helper waits for its element, then for the state updates that its event starts.
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not await the handler's promise, which stays pending while a confirmation is open. */
export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressByRole(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

/** Presses the last button named `name`, which is a dialog's or sheet's when one is open. */
export async function pressTopmostButton(name) {
  await pressElement((await screen.findAllByRole('button', { name })).at(-1));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
