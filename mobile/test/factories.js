import { addDaysToDate, getToday } from '../src/lib';

export function getDateFromToday(dayCount) {
  return addDaysToDate(getToday(), dayCount);
}

export function createPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function createImage({ storageKey = 'image-key' } = {}) {
  const url = `/files/${storageKey}?signature=test`;
  return { storageKey, url, thumbnailUrl: `${url}&thumbnail=1` };
}

export function createLocalFile(overrides) {
  return {
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    mime: 'image/jpeg',
    bytes: 1024,
    width: 800,
    height: 600,
    ...overrides,
  };
}

export function createSocialProfile(overrides) {
  return {
    id: 'social-1',
    platform: 'instagram',
    handle: 'maya.travels',
    url: 'https://www.instagram.com/maya.travels',
    followers: 48200,
    verifiedAt: '2026-01-05T10:00:00Z',
    ...overrides,
  };
}

/** Creates the account of a user who has signed in but not chosen a role. */
export function createNewAccount(overrides) {
  return {
    id: 'user-1',
    authSubject: 'subject-1',
    email: 'maya@example.com',
    role: null,
    status: 'pending',
    theme: 'system',
    createdAt: '2026-01-03T10:00:00Z',
    submittedAt: null,
    rejectedAt: null,
    reviewerNote: null,
    resubmitOn: null,
    creatorProfile: null,
    brand: null,
    ...overrides,
  };
}

const APPROVED = { status: 'approved', submittedAt: '2026-01-04T10:00:00Z' };

export function createCreatorAccount(overrides) {
  const id = 'creator-1';
  const creatorProfile = {
    id,
    displayName: 'Maya Okafor',
    bio: 'Slow mornings in small hotels.',
    homeCountry: 'GB',
    avatar: null,
    socialProfiles: [createSocialProfile()],
  };
  return createNewAccount({ ...APPROVED, id, role: 'creator', creatorProfile, ...overrides });
}

export function createBrandAccount(overrides) {
  const id = 'brand-owner-1';
  const brand = {
    id: 'brand-1',
    ownerUserId: id,
    name: 'Kyma Caves',
    type: 'hotel',
    city: 'Oia',
    country: 'GR',
    lat: null,
    lng: null,
    description: 'Nine cave suites above the caldera.',
    logo: null,
  };
  return createNewAccount({ ...APPROVED, id, role: 'brand', brand, ...overrides });
}

export function createReviewerAccount(overrides) {
  return createNewAccount({ ...APPROVED, id: 'reviewer-1', role: 'reviewer', ...overrides });
}

export function createNotification(overrides) {
  return {
    id: 'notification-1',
    type: 'decision',
    targetType: 'account',
    refId: 'creator-1',
    title: 'You’re in',
    body: 'Your profile was approved.',
    read: false,
    createdAt: '2026-01-05T10:00:00Z',
    ...overrides,
  };
}
