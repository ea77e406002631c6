import { EMPTY_PAGE, getButton, stubRequests } from '../support';
import { createStateScenes } from './states';

const LONG_NAME = 'Maria-Magdalena Wolfeschlegelsteinhausen de la Cruz y Borbón';
const TIME = new Date().toISOString();

const queue = { login: 'reviewer', path: '/review' };
const suspended = { login: 'reviewer', path: '/suspended-accounts' };

/** Returns the steps that select the queue `label` and then press each of `buttonNames`. */
function openQueue(label, ...buttonNames) {
  return async ({ page }) => {
    await page.getByRole('tab', { name: new RegExp(`^${label}`) }).click();
    for (const name of buttonNames) await getButton(page, name).first().click();
  };
}

function createQueueScenes(label, apiPath) {
  const name = `review-${label.toLowerCase()}`;
  const scene = { ...queue, name, steps: openQueue(label) };
  const prepare = ({ page }) => stubRequests(page, apiPath, EMPTY_PAGE);
  return [scene, { ...scene, name: `${name}-empty`, prepare }];
}

function stubLongApplication({ page }) {
  const socialProfile = {
    id: 'social-1',
    platform: 'instagram',
    handle: 'mariamagdalena.travelsthewhole',
    followers: 1_000_000_000,
  };
  const item = {
    userId: 'user-1',
    email: 'maria-magdalena.wolfeschlegelsteinhausen@example.com',
    submittedAt: TIME,
    lastRejectionNote: 'Your profile is private, so we couldn’t see your work.',
    profile: { displayName: LONG_NAME, homeCountry: 'GS', socialProfiles: [socialProfile] },
  };
  return stubRequests(page, '/reviews/creators', { ...EMPTY_PAGE, items: [item] });
}

function stubMessageReport({ page }) {
  const item = {
    id: 'report-1',
    targetType: 'message',
    reason: 'scam',
    comment: '',
    contentText: 'Pay the €200 booking fee on the attached invoice and the suite is yours.',
    contentFile: { kind: 'file', name: 'Invoice 2041.pdf', bytes: 48_000, signedUrl: '/files/key' },
    reporter: { name: LONG_NAME },
    reportedAccount: { role: 'brand', name: 'Azure Villa Deals', brandId: 'brand-1' },
    reportCount: 4,
    createdAt: TIME,
  };
  return stubRequests(page, '/reviews/reports', { ...EMPTY_PAGE, items: [item] });
}

export default [
  ...createStateScenes({ ...queue, name: 'review' }, '/reviews/creators'),
  ...createQueueScenes('Brands', '/reviews/brands'),
  ...createQueueScenes('Socials', '/reviews/social-profiles'),
  ...createQueueScenes('Reports', '/reviews/reports'),
  { ...queue, name: 'review-longest', prepare: stubLongApplication },
  { ...queue, name: 'review-message', prepare: stubMessageReport, steps: openQueue('Reports') },
  { ...queue, name: 'review-reject', steps: openQueue('Creators', 'Reject', 'Private profile') },
  {
    ...queue,
    name: 'review-reject-errors',
    steps: openQueue('Brands', 'Reject', 'Reject application'),
  },
  { ...queue, name: 'review-decline', steps: openQueue('Socials', 'Decline') },
  { ...queue, name: 'review-menu', steps: openQueue('Socials', 'More options for Jonas Lind') },
  { ...queue, name: 'review-suspend', steps: openQueue('Reports', 'Suspend') },
  { ...queue, name: 'review-dismiss', steps: openQueue('Reports', 'Dismiss') },
  ...createStateScenes({ ...suspended, name: 'suspended-accounts' }, '/reviews/suspended-accounts'),
  {
    ...suspended,
    name: 'suspended-accounts-no-match',
    steps: ({ page }) => page.getByRole('textbox').fill('nobody'),
  },
  {
    ...suspended,
    name: 'suspended-accounts-reinstate',
    steps: ({ page }) => getButton(page, 'Reinstate').first().click(),
  },
  ...createStateScenes(
    { name: 'decisions', login: 'reviewer', path: '/decisions' },
    '/reviews/decisions',
  ),
];
