import {
  clickButton,
  createApplication,
  createBrand,
  createCampaign,
  createCreator,
  expect,
  getDemoUser,
  reviewUser,
  signIn,
  test,
  waitForSocket,
} from './support';
import { createConversation, getComposer, longPress, sendMessages } from './support/chat';
import { findQueueCard } from './support/review';

async function chooseMenuAction(page, name) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name }).click();
}

test('blocking a brand lists and then cancels the shared collaboration', async ({
  page,
  openPage,
}) => {
  const [creator, owner] = await Promise.all([createCreator(), createBrand()]);
  const campaign = await createCampaign(owner);
  const { id } = await createApplication(creator, campaign);
  await signIn(page, creator, `/brand/${owner.brand.id}`);

  await chooseMenuAction(page, /^Block/);
  await expect(page.getByText('1 collaboration will be cancelled')).toBeVisible();
  await clickButton(page, 'Block and cancel');

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  expect((await owner.request('GET', `/collaborations/${id}`)).state).toBe('cancelled');
  const ownerPage = await openPage(owner, `/creator/${creator.id}`);
  await expect(ownerPage.getByText('Not available')).toBeVisible();
});

test('unblocking from Profile allows messages again', async ({ page }) => {
  const { creator, brand, path } = await createConversation();
  await creator.request('PUT', `/blocks/${brand.id}`);
  await signIn(page, creator, '/profile');

  await page.getByRole('button', { name: 'Blocked accounts' }).click();
  await clickButton(page, `Unblock ${brand.brand.name}`);
  await clickButton(page, 'Unblock');

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto(path);
  await expect(getComposer(page)).toBeEditable();
});

test('a reported message leads to a suspension that applies at once', async ({
  page,
  openPage,
}) => {
  const text = 'Send us a €200 deposit first.';
  const { id, path, creator, brand } = await createConversation();
  await sendMessages(brand, id, [text]);
  const brandPage = await openPage(brand, '/campaigns');
  await waitForSocket(brandPage);
  await signIn(page, creator, path);

  await longPress(page.getByText(text).filter({ visible: true }));
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await clickButton(page, 'Send report');
  await expect(page.getByText('Thanks for telling us')).toBeVisible();

  const reviewerPage = await openPage(await getDemoUser('reviewer'), '/review');
  const card = await findQueueCard(reviewerPage, 'Reports', brand.brand.name);
  await expect(card).toContainText(text);
  await card.getByRole('button', { name: 'Suspend' }).click();
  await clickButton(reviewerPage, 'Scam');
  await clickButton(reviewerPage, 'Suspend account');

  await expect(brandPage.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
});

test('a reviewer finds and reinstates a suspended account', async ({ page }) => {
  const creator = await createCreator();
  await reviewUser(creator, 'suspend', { note: 'Spam.' });
  await signIn(page, await getDemoUser('reviewer'), '/review');

  await clickButton(page, 'Suspended accounts');
  await page.getByRole('textbox', { name: 'Name or email address' }).fill(creator.email);
  await expect(page.getByRole('button', { name: 'Reinstate' })).toHaveCount(1);
  await clickButton(page, 'Reinstate');
  await clickButton(page, 'Lift suspension');

  await expect(page.getByText('No matches')).toBeVisible();
  expect((await creator.request('GET', '/me')).status).toBe('approved');
});

test('the privacy notice is readable while signed out', async ({ page }) => {
  await page.goto('/legal/privacy');

  await expect(page.getByRole('heading', { name: 'What we store' })).toBeVisible();
  await expect(page.getByText('Staytale Ltd')).toBeVisible();
});
