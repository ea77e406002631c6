import {
  clickButton,
  createBrand,
  createCreator,
  createResubmittableCreator,
  createUser,
  reviewUser,
  stubRequests,
} from '../support';
import { createStateScenes, goOffline } from './states';

const LONGEST_PROFILE = {
  displayName: 'Maria-Magdalena Wolfeschlegelsteinhausen de la Cruz y Borbón',
  homeCountry: 'GS',
  bio: 'Slow travel, small hotels, long train journeys and the people who run them. '
    .repeat(4)
    .slice(0, 300),
  socialProfiles: [
    { platform: 'instagram', handle: 'mariamagdalena.travelsthewhole', followers: 1_000_000_000 },
    { platform: 'tiktok', handle: 'mariamagdalena.travels', followers: 112_000 },
    { platform: 'youtube', handle: 'mariamagdalena', followers: 950 },
  ],
};

const createPendingCreator = () => createCreator({ status: 'pending', displayName: 'Noor Haddad' });

const scrollToText =
  (text) =>
  ({ page }) =>
    page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());

async function createSuspendedCreator() {
  const creator = await createCreator({ displayName: 'Noor Haddad' });
  const note = 'Two brands reported that agreed content was never posted.';
  await reviewUser(creator, 'suspend', { note });
  return creator;
}

/** Serves an account that the Profile screen cannot render. */
function stubMalformedAccount({ page, user }) {
  return stubRequests(page, '/me', { ...user, creatorProfile: { socialProfiles: null } });
}

const creatorForm = { login: createUser, path: '/creator-onboarding' };
const brandForm = { login: createUser, path: '/brand-onboarding' };
const creatorProfile = { login: 'creator', path: '/profile' };
const deletion = { login: 'creator', path: '/delete-account' };

export default [
  { name: 'not-found', path: '/no-such-screen' },
  { ...creatorProfile, name: 'crash', prepare: stubMalformedAccount },
  { name: 'choose-role', login: createUser, path: '/' },
  { ...creatorForm, name: 'creator-onboarding' },
  {
    ...creatorForm,
    name: 'creator-onboarding-errors',
    steps: ({ page }) => clickButton(page, 'Submit for review'),
  },
  { ...creatorForm, name: 'creator-onboarding-social', steps: scrollToText('Social profiles') },
  {
    ...creatorForm,
    name: 'creator-onboarding-country',
    steps: ({ page }) => clickButton(page, 'Home country'),
  },
  { ...creatorForm, name: 'creator-onboarding-offline', steps: goOffline },
  { ...brandForm, name: 'brand-onboarding' },
  {
    ...brandForm,
    name: 'brand-onboarding-errors',
    steps: ({ page }) => clickButton(page, 'Submit for review'),
  },
  {
    ...brandForm,
    name: 'brand-onboarding-location',
    steps: ({ page }) => clickButton(page, 'Use my location'),
  },
  { name: 'status-pending', login: createPendingCreator, path: '/' },
  { name: 'status-pending-offline', login: createPendingCreator, path: '/', steps: goOffline },
  {
    name: 'status-pending-brand',
    login: () => createBrand({ status: 'pending', name: 'Casa Ribeira' }),
    path: '/',
  },
  {
    name: 'status-rejected',
    login: () => createCreator({ status: 'rejected', displayName: 'Noor Haddad' }),
    path: '/',
  },
  {
    name: 'status-rejected-resubmittable',
    login: () => createResubmittableCreator({ displayName: 'Noor Haddad' }),
    path: '/',
  },
  { name: 'status-suspended', login: createSuspendedCreator, path: '/' },
  { ...creatorProfile, name: 'profile-creator' },
  { ...creatorProfile, name: 'profile-settings', steps: scrollToText('Appearance') },
  { ...creatorProfile, name: 'profile-offline', steps: goOffline },
  {
    ...creatorProfile,
    name: 'profile-sign-out',
    steps: ({ page }) => clickButton(page, 'Sign out'),
  },
  { name: 'profile-brand', login: 'brand', path: '/profile' },
  { name: 'profile-reviewer', login: 'reviewer', path: '/profile' },
  { name: 'profile-reduced', login: createPendingCreator, path: '/account' },
  { name: 'profile-longest', login: () => createCreator(LONGEST_PROFILE), path: '/profile' },
  { name: 'edit-profile-creator', login: 'creator', path: '/edit-profile' },
  { name: 'edit-profile-brand', login: 'brand', path: '/edit-profile' },
  {
    ...creatorProfile,
    name: 'edit-profile-discard',
    async steps({ page }) {
      await page.getByRole('button', { name: 'Edit profile' }).click();
      await page.getByLabel('Display name').fill('Maya O.');
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  ...createStateScenes({ ...deletion, name: 'delete-account' }, '/me/deletion-preview', {
    emptyBody: { collaborations: [], totalCount: 0 },
  }),
  {
    ...deletion,
    name: 'delete-account-confirmation',
    steps: ({ page }) => clickButton(page, 'Delete my account'),
  },
  { ...deletion, name: 'delete-account-suspended', login: createSuspendedCreator },
];
