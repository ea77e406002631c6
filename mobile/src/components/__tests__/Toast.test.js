import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { pressButton, renderScreen } from '../../../test';
import { Button, useToast } from '..';

function SaveButton() {
  const toast = useToast();
  return <Button label="Save" onPress={() => toast.error('Not saved')} />;
}

it('appears above an open keyboard', async () => {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: true, height: 300 }));
  await renderScreen(<SaveButton />);

  await pressButton('Save');

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle.paddingBottom).toBe(300);
});
