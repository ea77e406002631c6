import { screen, waitFor } from '@testing-library/react-native';

import {
  createBrandDetail,
  createCampaignCard,
  createErrorResponse,
  createPage,
  getLocation,
  pressByRole,
  renderScreen,
} from '../../../../test';
import { BrandScreen } from '../brand/BrandScreen';

function renderBrand(handlers) {
  return renderScreen(<BrandScreen />, {
    params: { id: 'brand-1' },
    api: {
      'GET /brands/brand-1': createBrandDetail(),
      'GET /brands/brand-1/campaigns': createPage([createCampaignCard()]),
      'PUT /saved/brands/brand-1': null,
      ...handlers,
    },
  });
}

it('shows the profile and its open campaigns', async () => {
  await renderBrand();
  expect(await screen.findByText('Caldera suite')).toBeOnTheScreen();
  expect(screen.getByText('Hotel · Oia, Greece')).toBeOnTheScreen();
});

it('saves the brand', async () => {
  await renderBrand();
  await pressByRole('checkbox', 'Save Kyma Caves');
  await screen.findByText('Added to Saved');
  await waitFor(() =>
    expect(screen.getByRole('checkbox', { name: 'Save Kyma Caves' })).toBeChecked(),
  );
});

it('starts a conversation', async () => {
  await renderBrand();
  await pressByRole('button', 'Message');
  expect(getLocation()).toMatchObject({
    pathname: '/conversation/start',
    params: { brandId: 'brand-1' },
  });
});

it.each([
  ['Report brand', '/report', { targetType: 'brand', targetId: 'brand-1' }],
  ['Block brand', '/block', { userId: 'brand-owner-1', name: 'Kyma Caves' }],
])('opens %s', async (action, pathname, params) => {
  await renderBrand();
  await pressByRole('button', 'More options');
  await pressByRole('button', action);
  expect(getLocation()).toMatchObject({ pathname, params });
});

it('says that a hidden brand is not available', async () => {
  await renderBrand({ 'GET /brands/brand-1': createErrorResponse(404) });
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

it('leaves the page of a hidden brand with Go back', async () => {
  await renderBrand({ 'GET /brands/brand-1': createErrorResponse(404) });

  await pressByRole('button', 'Go back');

  expect(getLocation().pathname).toBe('/');
});
