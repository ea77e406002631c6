import {
  chooseFiles,
  createCreator,
  createResubmittableCreator,
  createUniqueEmail,
  createUser,
  expect,
  getButton,
  reviewUser,
  signIn,
  test,
  waitForSocket,
} from './support';
import { chooseCountry, getPendingHeading, signInByEmail } from './support/onboarding';

const PICTURE_PATH = 'mobile/assets/welcome/lisbon.jpg';

test('acceptance check 1: a new creator completes onboarding and reaches no tab', async ({
  page,
}) => {
  await page.goto('/');
  await signInByEmail(page, 'I’m a creator', createUniqueEmail());
  await page.getByLabel('Display name').fill('Inês Faria');
  await chooseCountry(page, 'Home country', 'Portugal');
  await page.getByLabel('Instagram handle').fill('instagram.com/ines.faria/?igsh=abc');
  await page.getByLabel('Instagram followers').fill('12,5K');

  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(getPendingHeading(page)).toBeVisible();
  await page.goto('/discover');
  await expect(getPendingHeading(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('acceptance check 2: an approved creator opens on Discover with a decision notification', async ({
  page,
}) => {
  const creator = await createCreator({ status: 'pending' });
  await signIn(page, creator);
  await expect(getPendingHeading(page)).toBeVisible();
  await page.goto('about:blank');

  await reviewUser(creator, 'approve');
  await page.goto('/');

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  const { items } = await creator.request('GET', '/notifications');
  expect(items).toMatchObject([{ type: 'decision', read: false }]);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByText(items[0].title)).toBeVisible();
});

test('a returning creator signs in by email and skips onboarding', async ({ page }) => {
  const creator = await createCreator();
  await page.goto('/');

  await signInByEmail(page, 'Sign in', creator.email);

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('a new brand applies with a logo', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await page.getByRole('button', { name: 'I’m a brand' }).click();
  await chooseFiles(page.getByRole('button', { name: 'Add logo' }), PICTURE_PATH);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await page.getByLabel('Brand name').fill('Casa Ribeira');
  await page.getByRole('radio', { name: 'Hotel' }).click();
  await page.getByLabel('Description').fill('Twelve rooms above the Douro.');
  await page.getByLabel('City').fill('Porto');
  await chooseCountry(page, 'Country', 'Portugal');

  await page.getByRole('button', { name: 'Submit for review' }).click();

  await expect(getPendingHeading(page)).toBeVisible();
  const { brand } = await user.request('GET', '/me');
  expect(brand).toMatchObject({ name: 'Casa Ribeira', country: 'PT', logo: expect.any(Object) });
});

test('the Pending screen shows a rejection as it happens', async ({ page }) => {
  const creator = await createCreator({ status: 'pending' });
  await signIn(page, creator);
  await waitForSocket(page);

  await reviewUser(creator, 'reject', { note: 'Your profile is private.' });

  await expect(page.getByText('Your profile is private.', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Apply again')).toBeDisabled();
});

test('a rejected creator edits the profile and resubmits after 30 days', async ({ page }) => {
  await signIn(page, await createResubmittableCreator());
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Display name').fill('Noor Haddad');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page.getByRole('button', { name: 'Apply again' }).click();

  await expect(getPendingHeading(page)).toBeVisible();
  await expect(page.getByText('Noor Haddad')).toBeVisible();
});

test('a suspension closes the tabs at once', async ({ page }) => {
  const creator = await createCreator();
  await signIn(page, creator);
  await waitForSocket(page);

  await reviewUser(creator, 'suspend', { note: 'Agreed content was never posted.' });

  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
