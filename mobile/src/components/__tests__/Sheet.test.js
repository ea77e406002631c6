import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { renderScreen } from '../../../test';
import { ActionMenu, Sheet, TextField, useAppForm } from '..';

function NoteForm() {
  const { control } = useAppForm({ defaultValues: { note: 'Hello' } });
  return <TextField control={control} name="note" label="Note" />;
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

if (Platform.OS === 'android') {
  it('closes on Android Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMenu({});
    const [, handleBackPress] = addListener.mock.calls.at(-1);
    await act(async () => handleBackPress());
    expect(screen.queryByText('Campaign')).toBeNull();
  });
}
