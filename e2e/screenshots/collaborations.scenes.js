import { createBrand, createCollaboration, waitForSocket } from '../support';
import { createClickScene } from './clicks';
import { createStateScenes } from './states';

const DETAIL_API_PATH = /^\/collaborations\/[\da-f-]{36}$/;
const SEGMENTS = ['applications', 'requests', 'active', 'done'];
const STATES = [
  'applied',
  'requested',
  'accepted',
  'briefed',
  'in_revision',
  'approved',
  'content_posted',
  'completed',
  'declined',
  'withdrawn',
  'cancelled',
];

/** Returns a scene path to the demo user's most recently changed collaboration in `state`. */
const findPath =
  (state, suffix = '') =>
  async ({ user }) => {
    const pages = await Promise.all(
      SEGMENTS.map((segment) => user.request('GET', `/collaborations?segment=${segment}`)),
    );
    const { id } = pages.flatMap((page) => page.items).find((item) => item.state === state);
    return `/collaboration/${id}${suffix}`;
  };

const selectSegment =
  (segment) =>
  ({ page }) =>
    page
      .getByRole('tab', { name: new RegExp(`^${segment}`, 'i') })
      .first()
      .click();

const scrollToHeading =
  (name) =>
  ({ page }) =>
    page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());

const SAMPLE_NAMES = {
  creator: { displayName: 'Noor Haddad' },
  brand: { name: 'Casa Ribeira' },
  campaign: { title: 'River view suite' },
};

/** A scene on a collaboration of its own. `steps` also receives that collaboration. */
function createOwnScene({
  name,
  role,
  stage,
  options = SAMPLE_NAMES,
  suffix = '',
  arrange,
  steps,
}) {
  let collaboration;
  return {
    name,
    async login() {
      collaboration = await createCollaboration(stage, options);
      await arrange?.(collaboration);
      return collaboration[role];
    },
    path: async () => `${collaboration.path}${suffix}`,
    steps: (context) => steps?.({ ...context, collaboration }),
  };
}

const LONG_TEXT =
  'Wolfeschlegelsteinhausen Palace, Gardens and Thermal Baths above the old harbour ';
const LONGEST_SCENE = {
  role: 'creator',
  stage: 'briefed',
  options: {
    ...SAMPLE_NAMES,
    brand: { name: LONG_TEXT.slice(0, 60) },
    campaign: { title: LONG_TEXT.slice(0, 80), destinationCity: LONG_TEXT.slice(0, 80) },
  },
  arrange: ({ performAction }) =>
    performAction('brand', 'brief-versions', {
      dos: [LONG_TEXT.repeat(3).slice(0, 200)],
      hashtags: ['wolfeschlegelsteinhausen'.repeat(3).slice(0, 60), '東京'],
    }),
};

async function receiveNewerBrief({ page, collaboration }) {
  await page.getByLabel('Content plan').fill('One reel of a slow morning on the terrace.');
  await waitForSocket(page);
  await collaboration.performAction('brand', 'brief-versions', { hashtags: ['douro'] });
  await page.getByRole('button', { name: 'Read the update' }).waitFor();
}

const listScenes = [
  ...createStateScenes({ name: 'collabs', login: 'creator', path: '/collabs' }, '/collaborations'),
  ...['creator', 'brand'].flatMap((login) =>
    SEGMENTS.map((segment) => ({
      name: `collabs-${login}-${segment}`,
      login,
      path: '/collabs',
      steps: selectSegment(segment),
    })),
  ),
  { name: 'collabs-brand-empty', login: createBrand, path: '/collabs' },
];

const briefed = { login: 'creator', path: findPath('briefed') };
const detailScenes = [
  ...createStateScenes({ name: 'collaboration', ...briefed }, DETAIL_API_PATH, { emptyBody: null }),
  ...['creator', 'brand'].flatMap((login) =>
    STATES.map((state) => ({
      name: `collaboration-${login}-${state}`,
      login,
      path: findPath(state),
    })),
  ),
  { name: 'collaboration-terms', ...briefed, steps: scrollToHeading('You get') },
  { name: 'collaboration-timeline', ...briefed, steps: scrollToHeading('Timeline') },
  createClickScene(
    { name: 'collaboration', login: 'brand', path: findPath('briefed') },
    'menu',
    'More options',
  ),
  createClickScene(
    { name: 'collaboration', ...briefed },
    'cancel',
    'More options',
    'Cancel collaboration',
  ),
  createClickScene(
    { name: 'collaboration', login: 'creator', path: findPath('requested') },
    'decline-dialog',
    'Decline',
  ),
  createClickScene(
    { name: 'collaboration', login: 'creator', path: findPath('applied') },
    'withdraw-dialog',
    'Withdraw application',
  ),
  createClickScene(
    { name: 'collaboration', login: 'brand', path: findPath('briefed') },
    'approve-dialog',
    'Approve plan',
  ),
  createClickScene(
    { name: 'collaboration', login: 'brand', path: findPath('content_posted') },
    'complete-dialog',
    'Mark as complete',
  ),
  createOwnScene({
    name: 'collaboration-campaign-closed',
    role: 'creator',
    stage: 'applied',
    arrange: ({ brand, campaign }) => brand.request('POST', `/campaigns/${campaign.id}/close`),
  }),
  createOwnScene({
    name: 'collaboration-deleted-account',
    role: 'creator',
    stage: 'replied',
    arrange: ({ brand }) => brand.request('DELETE', '/me'),
  }),
  createOwnScene({ name: 'collaboration-longest', ...LONGEST_SCENE }),
];

const formScenes = [
  { name: 'brief-first', login: 'brand', path: findPath('accepted', '/brief') },
  createClickScene(
    { name: 'brief', login: 'brand', path: findPath('accepted', '/brief') },
    'invalid',
    'Send brief',
  ),
  { name: 'brief-revision', login: 'brand', path: findPath('in_revision', '/brief') },
  { name: 'brief-history', login: 'creator', path: findPath('briefed', '/history') },
  { name: 'brief-history-empty', login: 'creator', path: findPath('accepted', '/history') },
  createOwnScene({
    name: 'brief-history-longest',
    ...LONGEST_SCENE,
    suffix: '/history',
    steps: scrollToHeading('Version 2'),
  }),
  { name: 'brief-reply', login: 'creator', path: findPath('briefed', '/reply') },
  createClickScene(
    { name: 'brief', login: 'creator', path: findPath('briefed', '/reply') },
    'reply-invalid',
    'Send reply',
  ),
  createOwnScene({
    name: 'brief-reply-outdated',
    role: 'creator',
    stage: 'briefed',
    suffix: '/reply',
    steps: receiveNewerBrief,
  }),
  createOwnScene({
    name: 'brief-reply-update',
    role: 'creator',
    stage: 'briefed',
    suffix: '/reply',
    async steps(context) {
      await receiveNewerBrief(context);
      await context.page.getByRole('button', { name: 'Read the update' }).click();
    },
  }),
  { name: 'brief-change-request', login: 'brand', path: findPath('briefed', '/change-request') },
  { name: 'post-links', login: 'creator', path: findPath('content_posted', '/content') },
  {
    name: 'post-links-invalid',
    login: 'creator',
    path: findPath('approved', '/content'),
    async steps(context) {
      await context.page
        .getByRole('textbox', { name: 'Link 1' })
        .fill('instagram.com/maya.travels');
      await context.page.getByRole('button', { name: 'Send links' }).click();
    },
  },
];

export default [...listScenes, ...detailScenes, ...formScenes];
