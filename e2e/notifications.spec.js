import { clickButton, expect, getButton, setOffline, signIn, test, waitForSocket } from './support';
import { createConversation, sendMessages } from './support/chat';
import { createCollaboration } from './support/collaborations';

test('a message shows a banner that opens its conversation', async ({ page }) => {
  const { id, path, creator, brand } = await createConversation();
  await signIn(page, creator, '/notifications');
  await waitForSocket(page);

  await sendMessages(brand, id, ['Your suite is ready.']);
  await page.getByTestId('notification-banner').getByText('Your suite is ready.').click();

  await expect(page).toHaveURL(path);
});

test('a banner leaves the search field under the header uncovered', async ({ page }) => {
  const { id, creator, brand } = await createConversation();
  // The banner then starts at its final position.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn(page, creator, '/discover');
  await waitForSocket(page);
  const searchBox = await page.getByRole('button', { name: /^Search/ }).boundingBox();

  await sendMessages(brand, id, ['Your suite is ready. '.repeat(20)]);

  const bannerBox = await page.getByTestId('notification-banner').boundingBox();
  expect(bannerBox.y + bannerBox.height).toBeLessThanOrEqual(searchBox.y);
});

test('the bell counts notifications until they are all marked as read', async ({ page }) => {
  const { id, creator, brand } = await createConversation();
  await sendMessages(brand, id, ['Welcome!', 'Your suite is ready.']);
  await signIn(page, creator, '/inbox');

  // The account's approval, and one for both messages.
  await clickButton(page, 'Notifications, 2 unread');
  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a decision refreshes the open screen and opens its collaboration', async ({ page }) => {
  const { path, creator, brand, campaign, performAction } = await createCollaboration('applied');
  await signIn(page, creator, `/conversation/start?brandId=${brand.brand.id}`);
  const pinnedCollaboration = page.getByRole('button', { name: new RegExp(`^${campaign.title} `) });
  await expect(page.getByText('Say hello')).toBeVisible();
  await expect(pinnedCollaboration).toContainText('Applied');
  await waitForSocket(page);

  await performAction('brand', 'accept');

  await expect(pinnedCollaboration).toContainText('Accepted');
  await page.getByTestId('notification-banner').getByRole('button').first().click();
  await expect(page).toHaveURL(path);
});

test('a notification that was missed offline is counted after reconnecting', async ({ page }) => {
  const { creator, performAction } = await createCollaboration('applied');
  await signIn(page, creator, '/inbox');
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  await setOffline(page, true);
  await performAction('brand', 'accept');

  await setOffline(page, false);

  await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();
});

test('opening a collaboration marks its notifications as read', async ({ page }) => {
  const { creator, campaign } = await createCollaboration('briefed');
  await signIn(page, creator, '/collabs');
  await expect(getButton(page, 'Notifications, 3 unread')).toBeVisible();
  const countUnread = async () =>
    (await creator.request('GET', '/notifications/unread-count')).count;

  await page.getByText(campaign.title).click();

  // Only the account's approval is left.
  await expect.poll(countUnread).toBe(1);
});
