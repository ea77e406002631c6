// Each helper waits for its element, then for the state updates that its event starts.
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it may wait for a dialog.
  await act(async () => {
    fireEvent.press(element);
  });
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
