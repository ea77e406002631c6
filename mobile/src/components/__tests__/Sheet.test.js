import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { pressButton, renderScreen } from '../../../test';
import { ActionMenu, Button, Sheet, TextField, useAppForm, useConfirm } from '..';

function NoteForm() {
  const { control } = useAppForm({ defaultValues: { note: 'Hello' } });
  return <TextField control={control} name="note" label="Note" />;
}

function StackedOverlays() {
  const confirm = useConfirm();
  return (
    <Sheet visible title="Filters" onClose={jest.fn()}>
      <ActionMenu title="Sort" actions={[{ label: 'Newest', onPress: jest.fn() }]} />
      <Button label="Reset" onPress={() => confirm({ title: 'Reset?', confirmLabel: 'Yes' })} />
    </Sheet>
  );
}

async function openMenu(action, options) {
  await renderScreen(
    <ActionMenu title="Campaign" actions={[{ label: 'Report', ...action }]} />,
    options,
  );
  fireEvent.press(screen.getByRole('button', { name: 'More options' }));
  return screen.findByRole('button', { name: /Report/ });
}

it('runs the chosen action and closes', async () => {
  const onPress = jest.fn();
  fireEvent.press(await openMenu({ onPress }));
  expect(onPress).toHaveBeenCalled();
  expect(screen.queryByText('Campaign')).toBeNull();
});

it('disables an action that needs a connection while offline', async () => {
  expect(await openMenu({ requiresConnection: true }, { isOnline: false })).toBeDisabled();
});

it('hides while another screen covers its own', async () => {
  await openMenu({});
  act(() => router.push('/other'));
  expect(screen.queryByText('Campaign')).toBeNull();
});

it('lets its children use form hooks', async () => {
  await renderScreen(
    <Sheet visible title="Add a note" onClose={jest.fn()}>
      <NoteForm />
    </Sheet>,
  );
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Hello');
});

it('hides the screen behind it from screen readers', async () => {
  await openMenu({});
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

it.each([
  ['another sheet', 'More options', 'Newest'],
  ['a dialog', 'Reset', 'Yes'],
])('is hidden from screen readers while %s covers it', async (_, openLabel, topmostLabel) => {
  await renderScreen(<StackedOverlays />);
  await pressButton(openLabel);
  await screen.findByRole('button', { name: topmostLabel });
  expect(screen.queryByRole('button', { name: 'Reset' })).toBeNull();
});

it('returns to screen readers when the sheet above it closes', async () => {
  await renderScreen(<StackedOverlays />);
  await pressButton('More options');
  await pressButton('Newest');
  expect(await screen.findByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes on Android Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMenu({});
    const [, handleBackPress] = addListener.mock.calls.at(-1);
    await act(async () => handleBackPress());
    expect(screen.queryByText('Campaign')).toBeNull();
  });
}
