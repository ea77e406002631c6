import {
  clickButton,
  createBrand,
  createCampaign,
  createCreator,
  createUniqueSuffix,
  expect,
  getButton,
  getCard,
  getDateFromToday,
  pickDateRange,
  signIn,
  test,
} from './support';

/** Returns `day` of next month as YYYY-MM-DD. */
function getDateNextMonth(day) {
  const now = new Date();
  const date = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, day));
  return date.toISOString().slice(0, 10);
}

function createTrip(creator, overrides) {
  const dates = { startDate: getDateNextMonth(10), endDate: getDateNextMonth(14) };
  return creator.request('POST', '/trips', {
    city: 'Porto',
    country: 'PT',
    ...dates,
    ...overrides,
  });
}

async function fillTrip(page, startDate, endDate) {
  await clickButton(page, 'Add your first trip');
  await page.getByRole('textbox', { name: 'City' }).fill('Lisbon');
  await clickButton(page, 'Country');
  await page.getByPlaceholder('Search countries').fill('portu');
  await clickButton(page, 'Portugal');
  await clickButton(page, 'Dates');
  await pickDateRange(page, startDate, endDate);
}

async function saveTrip(page, creator) {
  await clickButton(page, 'Save trip');
  await expect(getCard(page, 'Lisbon, Portugal')).toBeVisible();
  const { items } = await creator.request('GET', '/trips');
  return items[0];
}

async function requestLocation(page) {
  await clickButton(page, 'Use my location');
  await clickButton(page, 'Yes, I’m here');
}

for (const [offset, timezoneId] of [
  ['UTC−3', 'America/Sao_Paulo'],
  ['UTC+13', 'Pacific/Tongatapu'],
]) {
  test.describe(offset, () => {
    test.use({ timezoneId });

    test('a picked date range is stored and shown unshifted', async ({ page }) => {
      const creator = await createCreator();
      const dates = { startDate: getDateNextMonth(2), endDate: getDateNextMonth(3) };
      await signIn(page, creator, '/trips');

      await fillTrip(page, dates.startDate, dates.endDate);

      expect(await saveTrip(page, creator)).toMatchObject(dates);
      await expect(getCard(page, 'Lisbon, Portugal')).toContainText('2 – 3 ');
    });
  });
}

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('the trip is saved with the typed city and country', async ({ page }) => {
    const creator = await createCreator();
    await signIn(page, creator, '/trips');
    await fillTrip(page, getDateFromToday(3), getDateFromToday(6));

    await requestLocation(page);

    await expect(page.getByText(/^Location access is off/)).toBeVisible();
    expect(await saveTrip(page, creator)).toMatchObject({ country: 'PT', lat: null, lng: null });
  });
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 38.72, longitude: -9.14 } });

  test('the trip is saved with coordinates', async ({ page }) => {
    const creator = await createCreator();
    await signIn(page, creator, '/trips');
    await fillTrip(page, getDateFromToday(3), getDateFromToday(6));

    await requestLocation(page);

    await expect(page.getByText('Location added')).toBeVisible();
    expect(await saveTrip(page, creator)).toMatchObject({ lat: 38.72, lng: -9.14 });
  });
});

test('a trip’s match count opens Discover filtered to it', async ({ page }) => {
  const city = `Vila ${createUniqueSuffix()}`;
  const campaign = await createCampaign(await createBrand(), { destinationCity: city });
  const creator = await createCreator();
  await createTrip(creator, { city });
  await signIn(page, creator, '/trips');

  await page.getByText('1 campaign on your dates').click();

  await expect(page).toHaveURL(/\/discover/);
  await expect(page.getByText(campaign.title)).toBeVisible();
});

test('a trip is edited, then deleted', async ({ page }) => {
  const creator = await createCreator();
  await createTrip(creator);
  await signIn(page, creator, '/trips');

  await page.getByText('Porto, Portugal').click();
  await page.getByRole('textbox', { name: 'City' }).fill('Braga');
  await clickButton(page, 'Save trip');
  await clickButton(page, 'Options for Braga');
  await clickButton(page, 'Delete trip');
  await clickButton(page, 'Delete');

  await expect(getButton(page, 'Add your first trip')).toBeVisible();
});

test('acceptance check 6: a creator accepts the request of a brand on their route', async ({
  page,
  openPage,
}) => {
  const city = `Vila ${createUniqueSuffix()}`;
  const brand = await createBrand({ city });
  const campaign = await createCampaign(brand, { destinationCity: city });
  const creator = await createCreator();
  await createTrip(creator, { city });
  const card = getCard(page, creator.creatorProfile.displayName);
  await signIn(page, brand, '/travellers');

  await expect(card).toContainText('In your city');
  await clickButton(card, 'Send request');
  await page.getByRole('radio', { name: campaign.title }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('We’d love to host you.');
  await getButton(page.getByRole('dialog'), 'Send request').click();
  await expect(getButton(card, 'View collab')).toBeVisible();

  const creatorPage = await openPage(creator, '/collabs');
  await creatorPage.getByRole('tab', { name: 'Requests' }).click();
  await creatorPage.getByText(campaign.title).click();
  await expect(creatorPage.getByText('We’d love to host you.')).toBeVisible();
  await clickButton(creatorPage, 'Accept');

  await expect(getButton(creatorPage, 'Accept')).toBeHidden();
  const { items } = await creator.request('GET', '/collaborations?segment=active');
  expect(items).toMatchObject([{ state: 'accepted' }]);
});
