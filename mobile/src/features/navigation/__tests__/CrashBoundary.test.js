import { screen } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';

import { pressButton, renderApp, renderScreen } from '../../../../test';
import { ProfileContent } from '../../profile/ProfileContent';

jest.mock('../../profile/ProfileContent');

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ProfileContent.mockImplementation(() => {
    throw new Error('Render failed');
  });
});

it('replaces a screen that throws, and recovers on Try again', async () => {
  await renderApp('/profile');
  await screen.findByText('Something went wrong');

  ProfileContent.mockReturnValue(null);
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeVisible();
});

it('catches an error inside a portal', async () => {
  await renderScreen(
    <Portal>
      <ProfileContent />
    </Portal>,
  );

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});
