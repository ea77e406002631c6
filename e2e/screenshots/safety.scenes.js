import { createBrand, createCreator, getDemoUser, setOffline, stubRequests } from '../support';
import { createStateScenes } from './states';

const LONGEST_BRAND_NAME =
  'Grand Hotel Excelsior Vittoria Palace, Gardens, Thermal Spa and Beach Club Amalfi'.slice(0, 80);

const sendReport = ({ page }) => page.getByRole('button', { name: 'Send report' }).click();

const report = {
  login: 'creator',
  async path() {
    const { brand } = await getDemoUser('brand');
    return `/report?targetType=brand&targetId=${brand.id}`;
  },
};

const block = {
  name: 'block',
  login: 'creator',
  async path() {
    const { id, brand } = await getDemoUser('brand');
    return `/block?userId=${id}&name=${brand.name}`;
  },
};

async function createBlockingCreator() {
  const creator = await createCreator();
  for (const name of [LONGEST_BRAND_NAME, 'Azure Villas']) {
    const owner = await createBrand({ name });
    await creator.request('PUT', `/blocks/${owner.id}`);
  }
  return creator;
}

const blocked = { name: 'blocked', login: createBlockingCreator, path: '/blocked' };

export default [
  { ...report, name: 'report' },
  { ...report, name: 'report-errors', steps: sendReport },
  {
    ...report,
    name: 'report-offline',
    async steps({ page, waitUntilIdle }) {
      await waitUntilIdle();
      await setOffline(page, true);
      await page.getByRole('radio', { name: 'Misleading' }).click();
    },
  },
  {
    ...report,
    name: 'report-sent',
    prepare: ({ page }) =>
      stubRequests(page, '/reports', { reportedAccount: { name: 'Kyma Caves' }, canBlock: true }),
    async steps({ page }) {
      await page.getByRole('radio', { name: 'Spam' }).click();
      await sendReport({ page });
    },
  },
  ...createStateScenes(block, /^\/blocks\/.+\/preview$/, {
    emptyBody: {
      account: { role: 'brand', name: LONGEST_BRAND_NAME },
      isBlocked: false,
      collaborations: [],
      totalCount: 0,
    },
  }),
  {
    name: 'block-already-blocked',
    login: createBlockingCreator,
    async path({ user }) {
      const { items } = await user.request('GET', '/blocks');
      return `/block?userId=${items[0].account.userId}`;
    },
  },
  ...createStateScenes(blocked, '/blocks'),
  {
    ...blocked,
    name: 'blocked-unblock',
    steps: ({ page }) => page.getByRole('button', { name: 'Unblock Azure Villas' }).click(),
  },
  ...createStateScenes({ name: 'legal-terms', path: '/legal/terms' }, '/legal/terms', {
    emptyBody: null,
  }),
  { name: 'legal-privacy', path: '/legal/privacy' },
  { name: 'legal-support', path: '/legal/support' },
  {
    name: 'legal-operator',
    path: '/legal/support',
    steps: ({ page }) => page.getByText('support@staytale.test').scrollIntoViewIfNeeded(),
  },
];
