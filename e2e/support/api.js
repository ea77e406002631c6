import { randomUUID } from 'node:crypto';

import { API_URL } from './settings';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date `dayCount` days from today as YYYY-MM-DD. */
export function getDateFromToday(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns letters and digits that no other test uses. */
export const createUniqueSuffix = () => randomUUID().slice(0, 8);

export const createUniqueEmail = () => `user-${createUniqueSuffix()}@staytale.test`;

async function sendRequest(method, path, { token, body } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/**
 * Opens a session for `email`; a new address gives an account without a role. Returns the account
 * with `token` and `request(method, path, body)`, which calls the API as that user.
 */
export async function createUser(email = createUniqueEmail()) {
  const { token } = await sendRequest('POST', '/dev/session', { body: { email } });
  const request = (method, path, body) => sendRequest(method, path, { token, body });
  return { ...(await request('GET', '/me')), token, request };
}

/** Returns the demo user of `role`. Tests share these users, so they must not change them. */
export function getDemoUser(role) {
  return createUser(`${role}@staytale.test`);
}

/** Has the demo reviewer approve, reject or suspend `user`. */
export async function reviewUser(user, decision, body) {
  const reviewer = await getDemoUser('reviewer');
  await reviewer.request('POST', `/reviews/accounts/${user.id}/${decision}`, body);
}

async function createMember(path, profile, status) {
  const user = await createUser();
  await user.request('PUT', path, profile);
  if (status === 'approved') await reviewUser(user, 'approve');
  if (status === 'rejected') {
    const note = 'We couldn’t find recent travel content on the profiles you linked.';
    await reviewUser(user, 'reject', { note });
  }
  return { ...user, ...(await user.request('GET', '/me')) };
}

/** Creates a creator. `status` is approved, pending or rejected; the rest overrides the profile. */
export function createCreator({ status = 'approved', ...overrides } = {}) {
  const suffix = createUniqueSuffix();
  const profile = {
    displayName: `Noor ${suffix}`,
    bio: 'Slow travel, small hotels and long train journeys.',
    homeCountry: 'GB',
    socialProfiles: [{ platform: 'instagram', handle: `noor.${suffix}`, followers: 25000 }],
    ...overrides,
  };
  return createMember('/me/creator-profile', profile, status);
}

/** Creates a brand's owner, whose `brand` holds the brand. Takes the options of createCreator. */
export function createBrand({ status = 'approved', ...overrides } = {}) {
  const profile = {
    name: `Casa ${createUniqueSuffix()}`,
    type: 'hotel',
    city: 'Porto',
    country: 'PT',
    description: 'Twelve rooms in a tiled townhouse above the Douro.',
    ...overrides,
  };
  return createMember('/me/brand', profile, status);
}

/** Creates an open campaign of `brandUser` that a default creator qualifies for. */
export function createCampaign(brandUser, overrides) {
  return brandUser.request('POST', '/campaigns', {
    title: `River view suite ${createUniqueSuffix()}`,
    offer: 'Two nights for two, with breakfast on the terrace.',
    services: ['stay'],
    destinationCity: 'Porto',
    country: 'PT',
    platforms: ['instagram'],
    deliverables: [{ platform: 'instagram', format: 'reel', count: 1 }],
    dos: ['Show the terrace'],
    donts: ['Film other guests'],
    hashtags: ['porto'],
    minFollowers: 1000,
    startDate: getDateFromToday(7),
    endDate: getDateFromToday(60),
    slots: 3,
    publish: true,
    ...overrides,
  });
}

/** Has `creator` apply to `campaign`, and returns the collaboration. */
export function createApplication(creator, campaign, overrides) {
  return creator.request('POST', `/campaigns/${campaign.id}/applications`, {
    proposedStart: getDateFromToday(14),
    proposedEnd: getDateFromToday(16),
    ...overrides,
  });
}

/** Returns the mail sent to `email`, newest first. */
export async function listMail(email) {
  const { items } = await sendRequest('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
  return items;
}

/** Creates a rejected creator whose wait to resubmit is over. */
export async function createResubmittableCreator(overrides) {
  const creator = await createCreator({ status: 'rejected', ...overrides });
  await sendRequest('POST', '/dev/elapsed-rejections', { body: { email: creator.email } });
  return creator;
}
