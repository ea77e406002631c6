import { createSocialProfile, getDateFromToday } from './factories';

export function createOwnCampaign(overrides) {
  return {
    id: 'campaign-1',
    brandId: 'brand-1',
    title: 'Caldera suite',
    offer: 'Three nights for two.',
    services: ['stay'],
    destinationCity: 'Oia',
    country: 'GR',
    platforms: ['instagram'],
    deliverables: [{ platform: 'instagram', format: 'reel', count: 2 }],
    dos: ['Film the terrace'],
    donts: [],
    hashtags: ['oia'],
    minFollowers: 20000,
    startDate: getDateFromToday(10),
    endDate: getDateFromToday(60),
    slots: 3,
    slotsUsed: 1,
    guestCount: 2,
    excludedCosts: null,
    usageRights: 'organic',
    cover: null,
    state: 'open',
    applicantCount: 0,
    ...overrides,
  };
}

function createCreatorFields() {
  return {
    creator: { id: 'creator-1', displayName: 'Maya Okafor', avatar: null, isDeleted: false },
    socialProfiles: [createSocialProfile()],
    completedCount: 6,
  };
}

export function createApplicant(overrides) {
  return {
    ...createCreatorFields(),
    id: 'collaboration-1',
    message: 'I film slow mornings.',
    proposedStart: getDateFromToday(20),
    proposedEnd: getDateFromToday(23),
    ...overrides,
  };
}

export function createTraveller(overrides) {
  return {
    ...createCreatorFields(),
    id: 'trip-1',
    city: 'Oia',
    country: 'GR',
    startDate: getDateFromToday(20),
    endDate: getDateFromToday(27),
    notes: null,
    matchReason: 'same_city',
    liveCollaborationId: null,
    ...overrides,
  };
}
