import {
  clickButton,
  createBrand,
  createCampaign,
  createCreator,
  createUniqueSuffix,
  expect,
  getButton,
  getDateFromToday,
  pickDateRange,
  setOffline,
  signIn,
  test,
} from './support';
import { searchDestination } from './support/discover';

const getCampaignLink = (page, campaign) => page.getByRole('link', { name: campaign.title });
const getSaveToggle = (page, name) => page.getByRole('checkbox', { name: `Save ${name}` });

/** Creates a campaign in a city of its own, so that a search finds nothing of other tests. */
async function createIsolatedCampaign(overrides) {
  const brandUser = await createBrand();
  const campaign = await createCampaign(brandUser, {
    destinationCity: `Vila ${createUniqueSuffix()}`,
    ...overrides,
  });
  return { brandUser, campaign };
}

function addTrip(creator, campaign) {
  return creator.request('POST', '/trips', {
    city: campaign.destinationCity,
    country: campaign.country,
    startDate: getDateFromToday(10),
    endDate: getDateFromToday(14),
  });
}

test('acceptance check 3: too few followers disables Apply and shows the reason', async ({
  page,
}) => {
  const { campaign } = await createIsolatedCampaign({
    platforms: ['tiktok'],
    deliverables: [{ platform: 'tiktok', format: 'video', count: 1 }],
    minFollowers: 10000,
  });
  const creator = await createCreator({
    socialProfiles: [{ platform: 'tiktok', handle: `t${createUniqueSuffix()}`, followers: 5000 }],
  });
  await signIn(page, creator, '/discover');
  await searchDestination(page, campaign.destinationCity);
  await getCampaignLink(page, campaign).click();

  await expect(getButton(page, 'Apply')).toBeDisabled();
  await expect(page.getByText('Needs 10,000 followers on TikTok. You have 5,000.')).toBeVisible();
});

test('acceptance check 4: an application appears under Applications and in Applicants', async ({
  page,
  openPage,
}) => {
  const { brandUser, campaign } = await createIsolatedCampaign();
  const creator = await createCreator();
  await signIn(page, creator, `/campaign/${campaign.id}`);

  await clickButton(page, 'Apply');
  await clickButton(page, 'Your dates');
  await pickDateRange(page, getDateFromToday(8), getDateFromToday(10));
  await page.getByRole('textbox', { name: 'Message' }).fill('I would open on the terrace at dawn.');
  await clickButton(page, 'Send application');
  await expect(getButton(page, 'View application')).toBeVisible();

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: /Collabs/ }).click();
  await page.getByRole('tab', { name: /Applications/ }).click();
  await expect(page.getByRole('button', { name: campaign.title })).toContainText('Applied');

  const brandPage = await openPage(brandUser, '/applicants');
  await expect(brandPage.getByText(creator.creatorProfile.displayName)).toBeVisible();
});

test('acceptance check 10: Clear filters shows all open campaigns', async ({ page }) => {
  await signIn(page, await createCreator(), '/discover');
  await clickButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Dining', exact: true }).click();
  await page.getByRole('checkbox', { name: 'YouTube', exact: true }).click();
  await clickButton(page, 'Show 0 campaigns');
  await expect(page.getByText('No campaigns match')).toBeVisible();

  await clickButton(page, 'Clear filters');

  await expect(page.getByRole('checkbox', { name: 'All', exact: true })).toBeChecked();
  await expect(page.getByText(/^[1-9]\d+ campaigns$/)).toBeVisible();
  await expect(page.getByRole('link').first()).toBeVisible();
});

test('a suggestion finds a city typed without its accents', async ({ page }) => {
  await signIn(page, await createCreator(), '/discover');
  await clickButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Destination' }).fill('TROMSO');
  await page.getByRole('button', { name: /^Tromsø, Norway/ }).click();
  await expect(page.getByRole('link').first()).toContainText('Tromsø, Norway');
});

test('a typo leads to the intended city', async ({ page }) => {
  await signIn(page, await createCreator(), '/discover');
  await searchDestination(page, 'Lisbn');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: /Did you mean Lisbon/ }).click();
  await expect(page.getByRole('link').first()).toContainText('Lisbon, Portugal');
});

test('filters and sort survive a restart', async ({ page }) => {
  await signIn(page, await createCreator(), '/discover');
  await clickButton(page, 'Dining');
  await clickButton(page, 'Sort by: Newest');
  await page.getByRole('radio', { name: 'Ending soonest' }).click();

  await page.reload();

  await expect(getButton(page, 'Remove Dining')).toBeVisible();
  await expect(getButton(page, 'Sort by: Ending soonest')).toBeVisible();
});

test('scrolling loads the next page', async ({ page }) => {
  await signIn(page, await createCreator(), '/discover');
  await page.getByRole('link').first().hover();
  const nextPage = page.waitForResponse(/\/campaigns\?.*cursor=/);
  await page.mouse.wheel(0, 20000);
  const { items } = await (await nextPage).json();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await getCampaignLink(page, items[0]).count()).toBeGreaterThan(0);
  }).toPass();
});

test('On your route leads to an application with the trip’s dates', async ({ page }) => {
  const { brandUser, campaign } = await createIsolatedCampaign();
  const creator = await createCreator();
  const trip = await addTrip(creator, campaign);
  await signIn(page, creator, '/discover');
  await expect(page.getByRole('heading', { name: 'On your route' })).toBeVisible();

  await getCampaignLink(page, campaign).first().click();
  await clickButton(page, 'Apply');
  await clickButton(page, 'Send application');
  await expect(getButton(page, 'View application')).toBeVisible();

  const { items } = await brandUser.request('GET', `/campaigns/${campaign.id}/applicants`);
  expect(items).toMatchObject([{ proposedStart: trip.startDate, proposedEnd: trip.endDate }]);
});

test('applying to a campaign that has just closed says so and disables Apply', async ({ page }) => {
  const { brandUser, campaign } = await createIsolatedCampaign();
  const creator = await createCreator();
  await addTrip(creator, campaign);
  await signIn(page, creator, `/campaign/${campaign.id}`);
  await clickButton(page, 'Apply');
  await expect(getButton(page, 'Send application')).toBeVisible();

  await brandUser.request('POST', `/campaigns/${campaign.id}/close`);
  await clickButton(page, 'Send application');

  await expect(getButton(page, 'Apply')).toBeDisabled();
  await expect(page.getByText('This campaign is closed.').first()).toBeVisible();
});

test('a saved campaign and brand show as saved on every screen', async ({ page }) => {
  const { brandUser, campaign } = await createIsolatedCampaign();
  const brandName = brandUser.brand.name;
  await signIn(page, await createCreator(), '/discover');
  await searchDestination(page, campaign.destinationCity);
  await getCampaignLink(page, campaign).click();
  await expect(getButton(page, 'Copy hashtags')).toBeVisible();
  await getSaveToggle(page, campaign.title).click();

  await page.getByRole('link', { name: brandName }).click();
  await getSaveToggle(page, brandName).click();
  await expect(getSaveToggle(page, campaign.title)).toBeChecked();
  await page.goBack();
  await page.goBack();
  await expect(getButton(page, 'Filters, 1 active')).toBeVisible();
  await expect(getSaveToggle(page, campaign.title)).toBeChecked();

  await page.getByRole('tab', { name: /Profile/ }).click();
  await page.getByRole('button', { name: /^Saved/ }).click();
  await expect(getCampaignLink(page, campaign)).toBeVisible();
  await page.getByRole('tab', { name: 'Brands' }).click();
  await expect(getSaveToggle(page, brandName)).toBeChecked();
});

test('the list and an opened campaign are readable after a cold start offline', async ({
  page,
}) => {
  const { campaign } = await createIsolatedCampaign({ dos: ['Show the olive grove'] });
  await signIn(page, await createCreator(), '/discover');
  await searchDestination(page, campaign.destinationCity);
  await getCampaignLink(page, campaign).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Show the olive grove'));

  await setOffline(page, true);
  await page.goto('/discover');

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await getCampaignLink(page, campaign).click();
  await expect(page.getByText('Show the olive grove')).toBeVisible();
  await expect(getButton(page, 'Apply')).toBeDisabled();
});
