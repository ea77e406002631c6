import path from 'node:path';

import {
  chooseFiles,
  clickButton,
  createApplication,
  createBrand,
  createCampaign,
  createCreator,
  expect,
  getButton,
  getCard,
  getDateFromToday,
  pickDateRange,
  signIn,
  test,
} from './support';

const COVER_PATH = path.join(__dirname, '../server/dev/covers/lisbon.jpg');

const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

async function createApplicant(campaign) {
  const creator = await createCreator();
  await createApplication(creator, campaign);
  return creator;
}

async function chooseAction(page, campaign, actionName) {
  await clickButton(page, `Options for ${campaign.title}`);
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}

test('a brand publishes a campaign with every field', async ({ page }) => {
  const brand = await createBrand();
  const [startDate, endDate] = [getDateFromToday(5), getDateFromToday(12)];
  await signIn(page, brand, '/applicants');
  await clickButton(page, 'Create a campaign');

  await page.getByRole('checkbox', { name: 'Dining' }).click();
  await getTextbox(page, 'Title').fill('Two nights by the Douro');
  await getTextbox(page, 'What the creator gets').fill('A river room and dinner for two.');
  await clickButton(page, 'Increase guests');
  await getTextbox(page, 'Not included').fill('City tax');
  await clickButton(page, 'Next');

  await chooseFiles(getButton(page, 'Add cover photo'), COVER_PATH);
  await expect(getButton(page, 'Change cover photo')).toBeVisible();
  await clickButton(page, 'Next');

  await clickButton(page, 'Dates');
  await pickDateRange(page, startDate, endDate);
  await clickButton(page, 'Increase slots');
  await clickButton(page, 'Next');

  await page.getByRole('checkbox', { name: 'Instagram' }).click();
  await clickButton(page, 'Increase instagram stories');
  await getTextbox(page, 'Minimum followers').fill('12.5k');
  await page.getByRole('radio', { name: 'Organic' }).click();
  await clickButton(page, 'Next');

  await clickButton(page, 'Add a do');
  await getTextbox(page, 'Do 1').fill('Show the river');
  await clickButton(page, 'Add a don’t');
  await getTextbox(page, 'Don’t 1').fill('Don’t film other guests');
  await getTextbox(page, 'Required hashtags').fill('#Porto #douro, porto');
  await clickButton(page, 'Next');
  await clickButton(page, 'Publish');

  await expect(getCard(page, 'Two nights by the Douro')).toContainText('0 of 2 slots filled');
  const { items } = await brand.request('GET', '/me/campaigns');
  expect(items).toMatchObject([
    {
      state: 'open',
      offer: 'A river room and dinner for two.',
      services: ['stay', 'dining'],
      guestCount: 1,
      excludedCosts: 'City tax',
      cover: { storageKey: expect.any(String) },
      destinationCity: 'Porto',
      country: 'PT',
      startDate,
      endDate,
      platforms: ['instagram'],
      deliverables: [
        { platform: 'instagram', format: 'reel', count: 1 },
        { platform: 'instagram', format: 'story', count: 1 },
      ],
      minFollowers: 12500,
      usageRights: 'organic',
      dos: ['Show the river'],
      donts: ['Don’t film other guests'],
      hashtags: ['Porto', 'douro'],
    },
  ]);
});

test('an incomplete draft is saved but not published', async ({ page }) => {
  await signIn(page, await createBrand(), '/campaign-editor');
  await getTextbox(page, 'Title').fill('Winter idea');
  await clickButton(page, 'Save draft');
  await expect(getCard(page, 'Winter idea')).toContainText('Draft');

  await getCard(page, 'Winter idea').getByText('Winter idea').click();
  await clickButton(page, 'Publish');

  await expect(page.getByText(/^A few details are needed/)).toBeVisible();
  await expect(page.getByText('Describe what the creator gets.')).toBeVisible();
});

test('a duplicate is saved beside its original', async ({ page }) => {
  const brand = await createBrand();
  const campaign = await createCampaign(brand);
  await signIn(page, brand, '/campaigns?segment=open');

  await chooseAction(page, campaign, 'Duplicate');
  await clickButton(page, 'Save draft');

  await expect(getCard(page, campaign.title).getByText('Draft')).toBeVisible();
  await expect(getCard(page, campaign.title).getByText('Open')).toBeVisible();
});

test('the list and the editor show a saved edit', async ({ page }) => {
  const brand = await createBrand();
  const campaign = await createCampaign(brand);
  await signIn(page, brand, '/campaigns');

  await chooseAction(page, campaign, 'Edit');
  await page.getByRole('button', { name: /^Offer/ }).click();
  await getTextbox(page, 'Title').fill('Garden suite');
  await clickButton(page, 'Save');
  await getCard(page, 'Garden suite').getByText('Garden suite').click();
  await page.getByRole('button', { name: /^Offer/ }).click();

  await expect(getTextbox(page, 'Title')).toHaveValue('Garden suite');
});

test('a closed campaign can be reopened', async ({ page }) => {
  const brand = await createBrand();
  const campaign = await createCampaign(brand);
  await signIn(page, brand, '/campaigns');

  await chooseAction(page, campaign, 'Close to applications');
  await clickButton(page, 'Close campaign');
  await expect(getCard(page, campaign.title)).toContainText('Closed');
  await chooseAction(page, campaign, 'Reopen');

  await expect(getCard(page, campaign.title)).toContainText('Open');
});

test('acceptance check 5: accepting one of two applicants for one slot closes the campaign', async ({
  page,
  openPage,
}) => {
  const brand = await createBrand();
  const campaign = await createCampaign(brand, { slots: 1 });
  const acceptedCreator = await createApplicant(campaign);
  const otherCreator = await createApplicant(campaign);
  const acceptedCard = getCard(page, acceptedCreator.creatorProfile.displayName);
  const otherCard = getCard(page, otherCreator.creatorProfile.displayName);
  await signIn(page, brand, '/applicants');

  await clickButton(acceptedCard, 'Accept');
  await clickButton(page, 'Accept and close');

  await expect(acceptedCard).toBeHidden();
  await expect(getButton(otherCard, 'Accept')).toBeDisabled();
  await page.getByRole('tab', { name: 'Campaigns' }).click();
  await expect(getCard(page, campaign.title)).toContainText('Closed');

  const creatorPage = await openPage(otherCreator, `/campaign/${campaign.id}`);
  await expect(getButton(creatorPage, 'Apply')).toBeDisabled();
  await expect(creatorPage.getByText('This campaign is closed.')).toBeVisible();
});
