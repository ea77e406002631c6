import { screen } from '@testing-library/react-native';

import {
  createBrandAccount,
  createCreatorAccount,
  createErrorResponse,
  pressButton,
  renderScreen,
  typeText,
  waitForPathname,
} from '../../../../test';
import { EditProfileScreen } from '../EditProfileScreen';

/** Saves the form, waits for the screen to close and returns the body sent to `route`. */
async function saveForm(api, route) {
  await pressButton('Save changes');
  await waitForPathname('/');
  return api.getRequests(route)[0].body;
}

describe('for a creator', () => {
  const ROUTE = 'PUT /me/creator-profile';
  const renderForm = (response = createCreatorAccount()) =>
    renderScreen(<EditProfileScreen />, { api: { [ROUTE]: response } });

  it('sends unchanged social profiles as they were', async () => {
    const { api } = await renderForm();

    const { socialProfiles } = await saveForm(api, ROUTE);

    expect(socialProfiles).toEqual([
      {
        platform: 'instagram',
        handle: 'maya.travels',
        url: 'https://www.instagram.com/maya.travels',
        followers: 48200,
      },
    ]);
  });

  it('sends an abbreviated follower count as a number', async () => {
    const { api } = await renderForm();
    await typeText('Instagram followers', '12,5K');

    const { socialProfiles } = await saveForm(api, ROUTE);

    expect(socialProfiles[0].followers).toBe(12500);
  });

  it.each(['12.5', '-3', ''])('refuses the follower count "%s"', async (text) => {
    const { api } = await renderForm();
    await typeText('Instagram followers', text);

    await pressButton('Save changes');

    expect(await screen.findByText('Enter a number, such as 12,500 or 12.5K.')).toBeVisible();
    expect(api.getRequests(ROUTE)).toEqual([]);
  });

  it('clears the saved link when the handle changes', async () => {
    await renderForm();

    await typeText('Instagram handle', '@maya.films');

    expect(screen.getByLabelText('Instagram profile link')).toHaveDisplayValue('');
  });

  it('shows a server error on its field and keeps the text', async () => {
    const fieldErrors = { 'socialProfiles.0.url': 'That link is for TikTok, not Instagram.' };
    await renderForm(createErrorResponse(422, { fieldErrors }));
    await typeText('Instagram profile link', 'tiktok.com/@maya');

    await pressButton('Save changes');

    expect(await screen.findByText('That link is for TikTok, not Instagram.')).toBeVisible();
    expect(screen.getByLabelText('Instagram profile link')).toHaveDisplayValue('tiktok.com/@maya');
  });

  it('offers at most three social profiles', async () => {
    await renderForm();

    await pressButton('Add another profile');
    await pressButton('Add another profile');

    expect(screen.getByLabelText('YouTube handle')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add another profile' })).toBeNull();
  });

  it('removes any social profile but the last', async () => {
    await renderForm();
    await pressButton('Add another profile');

    await pressButton('Remove Instagram');

    expect(screen.queryByLabelText('Instagram handle')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Remove TikTok' })).toBeNull();
  });
});

describe('for a brand', () => {
  const ROUTE = 'PUT /me/brand';
  const account = createBrandAccount();

  async function renderFormWithLocation() {
    const { api } = await renderScreen(<EditProfileScreen />, {
      account,
      api: { [ROUTE]: account },
    });
    await pressButton('Use my location');
    await pressButton('Yes, I’m here');
    await screen.findByText('Location added');
    return api;
  }

  it('saves the device’s coordinates', async () => {
    const api = await renderFormWithLocation();

    expect(await saveForm(api, ROUTE)).toMatchObject({ lat: 38.72, lng: -9.14 });
  });

  it('clears the coordinates when the city changes', async () => {
    const api = await renderFormWithLocation();

    await typeText('City', 'Fira');

    expect(await saveForm(api, ROUTE)).toMatchObject({ city: 'Fira', lat: null, lng: null });
  });
});
