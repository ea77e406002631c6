import { getDateFromToday } from './factories';

export function createBrandDetail(overrides) {
  return {
    id: 'brand-1',
    ownerUserId: 'brand-owner-1',
    name: 'Kyma Caves',
    type: 'hotel',
    city: 'Oia',
    country: 'GR',
    logo: null,
    isDeleted: false,
    description: 'Nine cave suites above the caldera.',
    isSaved: false,
    ...overrides,
  };
}

/** Creates the card of an open campaign that the creator qualifies for. */
export function createCampaignCard(overrides) {
  const { description, isSaved, ...brand } = createBrandDetail();
  return {
    id: 'campaign-1',
    title: 'Caldera suite',
    offer: 'Three nights for two.',
    services: ['stay'],
    platforms: ['instagram'],
    destinationCity: 'Oia',
    country: 'GR',
    startDate: getDateFromToday(10),
    endDate: getDateFromToday(40),
    slots: 4,
    slotsUsed: 0,
    minFollowers: 10000,
    state: 'open',
    cover: null,
    brand,
    isSaved: false,
    ineligibilityReasons: [],
    collaboration: null,
    ...overrides,
  };
}

export function createCampaignDetail(overrides) {
  return createCampaignCard({
    deliverables: [{ platform: 'instagram', format: 'reel', count: 2 }],
    dos: ['Show the pool'],
    donts: ['Film other guests'],
    hashtags: ['kymacaves'],
    guestCount: 2,
    excludedCosts: 'Flights',
    usageRights: 'organic',
    matchingTrip: null,
    ...overrides,
  });
}

export function createMatchingTrip(overrides) {
  return {
    id: 'trip-1',
    city: 'Oia',
    country: 'GR',
    destination: 'Oia, Greece',
    startDate: getDateFromToday(12),
    endDate: getDateFromToday(15),
    ...overrides,
  };
}
