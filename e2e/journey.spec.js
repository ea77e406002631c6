import {
  clickButton,
  createUniqueEmail,
  createUniqueSuffix,
  expect,
  getButton,
  getCard,
  getDateFromToday,
  pickDateRange,
  test,
} from './support';
import { searchDestination } from './support/discover';
import { chooseCountry, getPendingHeading, signInByEmail } from './support/onboarding';
import { findQueueCard } from './support/review';

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function signUpBrand(page, name, city) {
  await signInByEmail(page, 'I’m a brand', createUniqueEmail());
  await fillField(page, 'Brand name', name);
  await page.getByRole('radio', { name: 'Hotel' }).click();
  await fillField(page, 'Description', 'Ten rooms by the sea.');
  await fillField(page, 'City', city);
  await chooseCountry(page, 'Country', 'Portugal');
  await clickButton(page, 'Submit for review');
  await expect(getPendingHeading(page)).toBeVisible();
}

async function signUpCreator(page, name) {
  await signInByEmail(page, 'I’m a creator', createUniqueEmail());
  await fillField(page, 'Display name', name);
  await chooseCountry(page, 'Home country', 'Portugal');
  await fillField(page, 'Instagram handle', `@ines.${createUniqueSuffix()}`);
  await fillField(page, 'Instagram followers', '12.5k');
  await clickButton(page, 'Submit for review');
  await expect(getPendingHeading(page)).toBeVisible();
}

async function approveAccount(page, queueName, name) {
  const card = await findQueueCard(page, queueName, name);
  await clickButton(card, 'Approve');
  await expect(card).toBeHidden();
}

async function publishCampaign(page, title) {
  await clickButton(page, 'Create a campaign');
  await fillField(page, 'Title', title);
  await fillField(page, 'What the creator gets', 'A sea room and breakfast.');
  await clickButton(page, 'Next');
  await clickButton(page, 'Next');
  await clickButton(page, 'Dates');
  await pickDateRange(page, getDateFromToday(3), getDateFromToday(12));
  await clickButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Instagram' }).click();
  await clickButton(page, 'Next');
  await clickButton(page, 'Next');
  await clickButton(page, 'Publish');
  await expect(getCard(page, title)).toContainText('Open');
}

async function applyToCampaign(page, title) {
  await page.getByRole('link', { name: title }).click();
  await clickButton(page, 'Apply');
  await clickButton(page, 'Your dates');
  await pickDateRange(page, getDateFromToday(5), getDateFromToday(7));
  await clickButton(page, 'Send application');
  await expect(getButton(page, 'View application')).toBeVisible();
}

test('a new hotel and a new creator start a collaboration through the screens alone', async ({
  openPage,
}) => {
  // Three devices and two sign-ups take about as long as three other tests.
  test.slow();
  const suffix = createUniqueSuffix();
  const brandName = `Casa ${suffix}`;
  const creatorName = `Inês ${suffix}`;
  const city = `Vila ${suffix}`;
  const title = `Sea room ${suffix}`;
  const [brandPage, creatorPage, reviewerPage] = await Promise.all([
    openPage(),
    openPage(),
    openPage(),
  ]);

  await test.step('both sign up', async () => {
    await signUpBrand(brandPage, brandName, city);
    await signUpCreator(creatorPage, creatorName);
  });

  await test.step('the hotel is approved and publishes a campaign', async () => {
    await clickButton(reviewerPage, 'Test login: Reviewer');
    await approveAccount(reviewerPage, 'Brands', brandName);
    await publishCampaign(brandPage, title);
  });

  await test.step('the creator is approved and applies', async () => {
    await approveAccount(reviewerPage, 'Creators', creatorName);
    await searchDestination(creatorPage, city);
    await applyToCampaign(creatorPage, title);
  });

  await test.step('the hotel accepts', async () => {
    await brandPage.getByRole('tab', { name: 'Applicants' }).click();
    await clickButton(getCard(brandPage, creatorName), 'Accept');
    await clickButton(brandPage, 'Accept and close');
  });

  await expect(getButton(creatorPage, 'View collaboration')).toBeVisible();
});
