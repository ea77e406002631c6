import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressButton, renderScreen } from '../../../../test';
import { LegalScreen } from '../LegalScreen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const CONTENT = {
  updatedOn: '2026-01-05',
  summary: 'In short.',
  sections: [{ heading: 'What we store', text: '', items: ['Your email address.'] }],
  operatorName: 'Hosts & Co',
  operatorAddress: '1 Quay Street',
  supportEmail: 'help@example.com',
};

function renderDocument(document) {
  return renderScreen(<LegalScreen />, {
    account: null,
    params: { document },
    api: { [`GET /legal/${document}`]: CONTENT },
  });
}

it('shows the sections and the operator while signed out', async () => {
  await renderDocument('privacy');
  expect(await screen.findByText('Your email address.')).toBeOnTheScreen();
  expect(screen.getByText('Hosts & Co')).toBeOnTheScreen();
});

it('opens the mail app for support', async () => {
  await renderDocument('support');
  await pressButton('Email support');
  expect(openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

it('shows the address when there is no mail app', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity handles mailto'));
  await renderDocument('support');
  await pressButton('Email support');
  expect(await screen.findByText(/Write to help@example.com/)).toBeOnTheScreen();
});
