import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../../test';
import { ProfileContent } from '../../profile/ProfileContent';

jest.mock('../../profile/ProfileContent');

it('replaces a screen that throws, and recovers on Try again', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ProfileContent.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp('/profile');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  ProfileContent.mockReturnValue(null);
  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeVisible();
});
