import {
  clickButton,
  createBrand,
  createCampaign,
  createCreator,
  createUser,
  EMPTY_PAGE,
  failRequests,
  stallRequests,
  stubRequests,
} from '../support';
import { createStateScenes } from './states';

const CAMPAIGN_PATH = /^\/campaigns\/[\da-f-]{36}$/;
const BRAND_PATH = /^\/brands\/[\da-f-]{36}$/;
const LONG_TEXT =
  'An unhurried week among the terraced vineyards and whitewashed hamlets of the upper Douro valley ';

async function findCampaign(user, destination, title) {
  const { items } = await user.request('GET', `/campaigns?destination=${destination}`);
  return items.find((campaign) => campaign.title === title);
}

const getCampaignPath =
  (destination, title) =>
  async ({ user }) =>
    `/campaign/${(await findCampaign(user, destination, title)).id}`;

async function typeDestination(page, text) {
  await clickButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Destination' }).fill(text);
}

async function createLongCampaign() {
  const owner = await createBrand({ name: LONG_TEXT.slice(0, 60).trim() });
  const campaign = await createCampaign(owner, {
    title: LONG_TEXT.slice(0, 80).trim(),
    destinationCity: 'Santa Marta de Penaguião e Lobrigos',
    services: ['stay', 'dining', 'experience'],
    platforms: ['instagram', 'tiktok', 'youtube'],
    minFollowers: 2500000,
    slots: 1,
  });
  return { owner, campaign };
}

async function createCreatorWithSavedItems() {
  const user = await createCreator();
  const { items } = await user.request('GET', '/campaigns?destination=Lisbon');
  for (const { id, brand } of items.slice(0, 3)) {
    await user.request('PUT', `/saved/campaigns/${id}`);
    await user.request('PUT', `/saved/brands/${brand.id}`);
  }
  const owner = await createBrand({ name: 'Casa do Rio' });
  const campaign = await createCampaign(owner, { title: 'River view suite' });
  await user.request('PUT', `/saved/campaigns/${campaign.id}`);
  await owner.request('POST', `/campaigns/${campaign.id}/close`);
  return user;
}

const discover = { name: 'discover', login: 'creator', path: '/discover' };
const campaign = {
  name: 'campaign',
  login: 'creator',
  path: getCampaignPath('Lisbon', 'Two nights in Alfama'),
};
const suitePath = getCampaignPath('Oia', 'Three nights in a caldera suite');
const brand = {
  name: 'brand-page',
  login: 'creator',
  path: async ({ user }) =>
    `/brand/${(await findCampaign(user, 'Oia', 'Three nights in a caldera suite')).brand.id}`,
};
const saved = { name: 'saved', login: createCreatorWithSavedItems, path: '/saved' };

export default [
  ...createStateScenes(discover, '/campaigns'),
  { ...discover, name: 'discover-search', steps: ({ page }) => clickButton(page, 'Search') },
  { ...discover, name: 'discover-search-typed', steps: ({ page }) => typeDestination(page, 'ma') },
  {
    ...discover,
    name: 'discover-did-you-mean',
    async steps({ page }) {
      await typeDestination(page, 'Lisbn');
      await page.keyboard.press('Enter');
    },
  },
  {
    ...discover,
    name: 'discover-filters',
    async steps({ page }) {
      await clickButton(page, 'Filters');
      for (const name of ['Stay', 'Dining', 'Instagram', 'My Lisbon trip']) {
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
    },
  },
  {
    ...discover,
    name: 'discover-dates',
    async steps({ page }) {
      await clickButton(page, 'Filters');
      await page.getByRole('checkbox', { name: 'Next 30 days' }).click();
      await page.getByRole('button', { name: /^Dates/ }).click();
    },
  },
  {
    ...discover,
    name: 'discover-sort',
    steps: ({ page }) => clickButton(page, 'Sort by: Newest'),
  },
  {
    ...discover,
    name: 'discover-no-results',
    async steps({ page }) {
      await clickButton(page, 'Dining');
      await clickButton(page, 'YouTube');
    },
  },
  {
    ...discover,
    name: 'discover-next-page-failed',
    async prepare({ page, user }) {
      const { items } = await user.request('GET', '/campaigns?destination=Lisbon');
      await failRequests(page, '/campaigns');
      await stubRequests(page, '/campaigns/on-route', { items: [] });
      await page.route(/\/campaigns\?sort=newest$/, (route) =>
        route.fulfill({ json: { items: items.slice(0, 1), nextCursor: 'next' } }),
      );
    },
  },

  ...createStateScenes(campaign, CAMPAIGN_PATH, { emptyBody: null }),
  {
    ...campaign,
    name: 'campaign-terms',
    steps: ({ page }) => page.getByText('Hosted content must be labelled').scrollIntoViewIfNeeded(),
  },
  {
    ...discover,
    name: 'campaign-from-card',
    prepare: ({ page }) => stallRequests(page, CAMPAIGN_PATH),
    steps: ({ page }) => page.getByRole('link').first().click(),
  },
  {
    ...campaign,
    name: 'campaign-menu',
    steps: ({ page }) => clickButton(page, 'More options'),
  },
  { ...campaign, name: 'campaign-apply', steps: ({ page }) => clickButton(page, 'Apply') },
  {
    ...campaign,
    name: 'campaign-apply-invalid',
    login: () => createCreator(),
    async steps({ page }) {
      await clickButton(page, 'Apply');
      await clickButton(page, 'Send application');
    },
  },
  {
    name: 'campaign-ineligible',
    login: () => createUser('tomas@staytale.test'),
    path: getCampaignPath('Goreme', 'Sunrise balloon flight for two'),
  },
  { name: 'campaign-collaborating', login: 'creator', path: suitePath },
  {
    name: 'campaign-owner',
    login: 'brand',
    path: async () => suitePath({ user: await createUser('creator@staytale.test') }),
  },
  {
    ...campaign,
    name: 'campaign-unavailable',
    path: '/campaign/00000000-0000-4000-8000-000000000000',
  },
  {
    ...campaign,
    name: 'campaign-long-text',
    login: createCreator,
    path: async () => `/campaign/${(await createLongCampaign()).campaign.id}`,
  },

  ...createStateScenes(brand, BRAND_PATH, { emptyBody: null }),
  {
    ...brand,
    name: 'brand-page-no-campaigns',
    prepare: ({ page }) => stubRequests(page, /^\/brands\/.+\/campaigns$/, EMPTY_PAGE),
  },
  {
    ...brand,
    name: 'brand-page-menu',
    steps: ({ page }) => clickButton(page, 'More options'),
  },
  {
    ...brand,
    name: 'brand-page-long-text',
    login: createCreator,
    path: async () => `/brand/${(await createLongCampaign()).owner.brand.id}`,
  },

  ...createStateScenes(saved, '/saved/campaigns'),
  {
    ...saved,
    name: 'saved-brands',
    steps: ({ page }) => page.getByRole('tab', { name: 'Brands' }).click(),
  },
];
