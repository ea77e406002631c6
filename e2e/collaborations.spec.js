import { format } from 'date-fns/format';

import {
  clickButton,
  createBrand,
  createCampaign,
  createCollaboration,
  createCreator,
  expect,
  getDateFromToday,
  pickDateRange,
  signIn,
  test,
  waitForSocket,
} from './support';

/** Screens below the current one stay in the document, hidden. */
function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function pickToday(page, fieldName) {
  await clickButton(page, fieldName);
  const localToday = format(new Date(), 'yyyy-MM-dd');
  await pickDateRange(page, localToday, localToday);
}

test('acceptance check 7: a change request and version 2 return the collaboration to briefed', async ({
  openPage,
}) => {
  const { creator, brand, path } = await createCollaboration('briefed');

  const creatorPage = await openPage(creator, path);
  await clickButton(creatorPage, 'Request changes');
  await creatorPage.getByLabel('What should change?').fill('Could I film the garden instead?');
  await clickButton(creatorPage, 'Send change request');
  await expect(getVisibleText(creatorPage, 'In revision')).toBeVisible();

  const brandPage = await openPage(brand, path);
  await clickButton(brandPage, 'Revise brief');
  await brandPage.getByRole('textbox', { name: 'Do 1' }).fill('Show the garden');
  await clickButton(brandPage, 'Send version 2');

  await expect(getVisibleText(creatorPage, 'Briefed')).toBeVisible();
  await clickButton(creatorPage, 'History (3)');
  await expect(creatorPage.getByRole('heading')).toHaveText([
    'Brief history',
    'Version 1',
    'Change request',
    'Version 2',
  ]);
});

test('a request goes through brief, reply, approval and content to completed', async ({
  openPage,
}) => {
  const [creator, brand] = await Promise.all([createCreator(), createBrand()]);
  const campaign = await createCampaign(brand, { startDate: getDateFromToday(0) });
  const { id } = await brand.request('POST', `/campaigns/${campaign.id}/requests`, {
    creatorId: creator.id,
    message: 'Come and stay with us.',
  });
  const brandPage = await openPage(brand, `/collaboration/${id}`);
  await waitForSocket(brandPage);
  const creatorPage = await openPage(creator, '/collabs');

  await test.step('the creator reads the offer and accepts', async () => {
    await getVisibleText(creatorPage, campaign.title).click();
    await expect(getVisibleText(creatorPage, campaign.offer)).toBeVisible();
    await clickButton(creatorPage, 'Accept');
  });

  await test.step('the brand sends a brief', async () => {
    await clickButton(brandPage, 'Write brief');
    await pickToday(brandPage, 'Deadline');
    await clickButton(brandPage, 'Send brief');
  });

  await test.step('the creator replies', async () => {
    await clickButton(creatorPage, 'Reply to brief');
    await pickToday(creatorPage, 'Travel dates');
    await creatorPage.getByLabel('Content plan').fill('One reel at sunrise.');
    await clickButton(creatorPage, 'Send reply');
  });

  await test.step('the brand approves', async () => {
    await clickButton(brandPage, 'Approve plan');
    await clickButton(brandPage, 'Approve');
  });

  await test.step('the creator adds a link', async () => {
    await clickButton(creatorPage, 'Add post links');
    await creatorPage
      .getByRole('textbox', { name: 'Link 1' })
      .fill('instagram.com/reel/C8aB/?igsh=x');
    await clickButton(creatorPage, 'Send links');
  });

  await test.step('the brand sees the link and completes', async () => {
    await expect(getVisibleText(brandPage, 'instagram.com/reel/C8aB')).toBeVisible();
    await clickButton(brandPage, 'Mark as complete');
    await clickButton(brandPage, 'Complete');
  });

  await expect(getVisibleText(creatorPage, 'Completed')).toBeVisible();
});

test('a reply draft survives a newer brief', async ({ page }) => {
  const { creator, path, performAction } = await createCollaboration('briefed');
  await signIn(page, creator, path);
  await clickButton(page, 'Reply to brief');
  await page.getByLabel('Content plan').fill('One reel at sunrise.');
  await waitForSocket(page);

  await performAction('brand', 'brief-versions', { dos: ['Show the garden'] });
  await clickButton(page, 'Read the update');
  await clickButton(page, 'Back to my draft');
  await clickButton(page, 'Send reply');

  await expect(getVisibleText(page, 'Waiting for the brand')).toBeVisible();
  await expect(getVisibleText(page, 'One reel at sunrise.')).toBeVisible();
});

test('the other side sees the reason for a cancellation', async ({ page, openPage }) => {
  const { creator, brand, path } = await createCollaboration('approved');
  await signIn(page, brand, path);

  await clickButton(page, 'More options');
  await clickButton(page, 'Cancel collaboration');
  await page.getByLabel('Reason').fill('The roof is being repaired.');
  await clickButton(page, 'Cancel collaboration');

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  const creatorPage = await openPage(creator, path);
  await expect(getVisibleText(creatorPage, 'The roof is being repaired.')).toBeVisible();
});

test('Open chat opens the conversation with the collaboration pinned', async ({ page }) => {
  const { creator, campaign, path } = await createCollaboration('accepted');
  await signIn(page, creator, path);

  await clickButton(page, 'Open chat');

  await expect(page).toHaveURL(/\/conversation\/[\da-f-]{36}/);
  await expect(getVisibleText(page, campaign.title)).toBeVisible();
});
