import {
  createBrand,
  createCreator,
  expect,
  getDemoUser,
  listMail,
  reviewUser,
  signIn,
  test,
} from './support';
import { findQueueCard } from './support/review';

const openReview = async (page) => signIn(page, await getDemoUser('reviewer'), '/review');

test('a reviewer approves a creator, who then reaches Discover', async ({ page, openPage }) => {
  const creator = await createCreator({ status: 'pending' });
  await openReview(page);
  const card = await findQueueCard(page, 'Creators', creator.creatorProfile.displayName);

  await card.getByRole('button', { name: 'Approve' }).click();

  await expect(card).toBeHidden();
  const creatorPage = await openPage(creator, '/');
  await expect(creatorPage.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a rejected brand reads the note in the app and by email', async ({ page, openPage }) => {
  const note = 'Please add your hotel’s full name.';
  const owner = await createBrand({ status: 'pending' });
  await openReview(page);
  const card = await findQueueCard(page, 'Brands', owner.brand.name);

  await card.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.getByRole('button', { name: 'Reject application' }).click();

  await expect(card).toBeHidden();
  await expect((await openPage(owner, '/')).getByText(note)).toBeVisible();
  await expect.poll(async () => (await listMail(owner.email))[0]?.body).toContain(note);
});

test('a second reviewer is told that the item is already decided', async ({ page }) => {
  const creator = await createCreator({ status: 'pending' });
  await openReview(page);
  const card = await findQueueCard(page, 'Creators', creator.creatorProfile.displayName);
  await reviewUser(creator, 'reject', { note: 'Not travel content.' });

  await card.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Another reviewer has already decided this.')).toBeVisible();
  await expect(card).toBeHidden();
});

test('a reviewer verifies a changed follower count', async ({ page }) => {
  const creator = await createCreator();
  const { displayName, homeCountry, socialProfiles } = creator.creatorProfile;
  await creator.request('PUT', '/me/creator-profile', {
    displayName,
    homeCountry,
    socialProfiles: [{ ...socialProfiles[0], followers: 31000 }],
  });
  await openReview(page);
  const card = await findQueueCard(page, 'Socials', displayName);
  await expect(card).toContainText('Was 25,000');

  await card.getByRole('button', { name: 'Verify' }).click();

  await expect(card).toBeHidden();
  const { creatorProfile } = await creator.request('GET', '/me');
  expect(creatorProfile.socialProfiles[0].verifiedAt).not.toBeNull();
});
