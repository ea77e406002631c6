import {
  createApplication,
  createBrand,
  createCampaign,
  createCreator,
  createUser,
  disconnectPage,
  expect,
  setOffline,
  signIn,
  test,
} from './support';

/** The dark theme's `onSurface`. */
const DARK_TEXT_COLOR = 'rgb(246, 245, 243)';

const getProfileHeading = (page) => page.getByRole('heading', { name: 'Profile', exact: true });
const getWelcomeHeading = (page) => page.getByText('Trade your stories for stays');

const listUserStorageKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('user/')));

test('acceptance check 11: dark appearance persists after a restart', async ({ page }) => {
  await signIn(page, await createCreator(), '/profile');
  await expect(getProfileHeading(page)).not.toHaveCSS('color', DARK_TEXT_COLOR);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(getProfileHeading(page)).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('an appearance chosen offline reaches the account after reconnecting', async ({ page }) => {
  const creator = await createCreator();
  await signIn(page, creator, '/profile');
  await disconnectPage(page);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await setOffline(page, false);

  await expect.poll(() => creator.request('GET', '/me')).toMatchObject({ theme: 'dark' });
});

test('a cold start offline stays signed in', async ({ page }) => {
  const creator = await createCreator();
  await signIn(page, creator, '/profile');
  await setOffline(page, true);

  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByText(creator.creatorProfile.displayName)).toBeVisible();
});

test('a creator edits the profile and adds a social profile', async ({ page }) => {
  await signIn(page, await createCreator(), '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Bio').fill('Night trains and guesthouses.');
  await page.getByRole('button', { name: 'Add another profile' }).click();
  await page.getByLabel('TikTok handle').fill('@noor.films');
  await page.getByLabel('TikTok followers').fill('1.2M');

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('link', { name: /1\.2M.*@noor\.films.*Not verified/ })).toBeVisible();
  await expect(page.getByText('Night trains and guesthouses.')).toBeVisible();
});

test('signing out revokes the token and clears the stored data', async ({ page }) => {
  const creator = await createCreator();
  await signIn(page, creator, '/profile');
  await expect.poll(() => listUserStorageKeys(page)).not.toEqual([]);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getWelcomeHeading(page)).toBeVisible();
  await expect.poll(() => listUserStorageKeys(page)).toEqual([]);
  await expect(() => expect(creator.request('GET', '/me')).rejects.toThrow('401')).toPass();
});

test('a revoked session returns to Welcome', async ({ page }) => {
  const creator = await createCreator();
  await signIn(page, creator, '/profile');
  await expect(getProfileHeading(page)).toBeVisible();

  await creator.request('DELETE', '/auth/session');

  await expect(getWelcomeHeading(page)).toBeVisible();
});

test('deleting an account cancels the collaborations that it lists', async ({ page }) => {
  const [creator, brandUser] = await Promise.all([createCreator(), createBrand()]);
  const campaign = await createCampaign(brandUser);
  const collaboration = await createApplication(creator, campaign, {
    message: 'I’d love to film the terrace.',
  });
  await signIn(page, creator, '/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(campaign.title)).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(getWelcomeHeading(page)).toBeVisible();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await listUserStorageKeys(page)).toEqual([]);
  expect(await brandUser.request('GET', `/collaborations/${collaboration.id}`)).toMatchObject({
    state: 'cancelled',
  });
  expect(await createUser(creator.email)).toMatchObject({ role: null });
});
