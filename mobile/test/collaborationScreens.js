import { getDateFromToday } from './factories';
import { renderScreen } from './renderScreen';

const CREATED_AT = '2026-01-05T10:00:00Z';

export function createBrief(overrides) {
  return {
    id: 'entry-1',
    version: 1,
    kind: 'brief',
    authorUserId: 'brand-owner-1',
    dos: ['Show the terrace'],
    donts: [],
    hashtags: ['oia', 'kymacaves'],
    deadline: getDateFromToday(30),
    travelStart: null,
    travelEnd: null,
    contentPlan: null,
    comment: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createReply(overrides) {
  return createBrief({
    id: 'entry-2',
    kind: 'reply',
    authorUserId: 'creator-1',
    travelStart: getDateFromToday(14),
    travelEnd: getDateFromToday(16),
    contentPlan: 'One reel at sunrise.',
    ...overrides,
  });
}

export function createTimeline(...states) {
  return states.map((state, index) => ({
    id: index,
    action: { accepted: 'accept', briefed: 'issue_brief', cancelled: 'cancel' }[state] ?? null,
    state,
    actorUserId: index === 0 ? 'creator-1' : 'brand-owner-1',
    reason: state === 'cancelled' ? 'The roof is being repaired.' : null,
    createdAt: CREATED_AT,
  }));
}

/** Creates a briefed collaboration between the default creator and brand, as the creator sees it. */
export function createCollaboration(overrides) {
  return {
    id: 'collaboration-1',
    origin: 'application',
    state: 'briefed',
    turn: 'creator',
    deadline: null,
    updatedAt: CREATED_AT,
    campaign: {
      id: 'campaign-1',
      title: 'Three nights in a caldera suite',
      cover: null,
      services: ['stay'],
      destinationCity: 'Oia',
      country: 'GR',
      state: 'open',
    },
    brand: {
      id: 'brand-1',
      ownerUserId: 'brand-owner-1',
      name: 'Kyma Caves',
      logo: null,
      isDeleted: false,
    },
    creator: { id: 'creator-1', displayName: 'Maya Okafor', avatar: null, isDeleted: false },
    message: 'I’d love to come.',
    proposedStart: getDateFromToday(14),
    proposedEnd: getDateFromToday(16),
    terms: {
      offer: 'Three nights with breakfast.',
      services: ['stay'],
      platforms: ['instagram'],
      deliverables: [{ platform: 'instagram', format: 'reel', count: 2 }],
      guestCount: null,
      excludedCosts: null,
      usageRights: null,
    },
    timeline: createTimeline('applied', 'accepted', 'briefed'),
    briefDefaults: { dos: ['Show the pool'], donts: [], hashtags: ['oia'] },
    briefVersions: [createBrief()],
    postUrls: [],
    postDeliverableIndexes: [],
    allowedActions: ['reply', 'request_changes', 'cancel'],
    acceptRestriction: null,
    ...overrides,
  };
}

export const COLLABORATION_PATH = '/collaborations/collaboration-1';

/** Renders a screen of `collaboration`'s route. Takes the options of renderScreen. */
export function renderCollaborationScreen(element, collaboration, { api, ...options } = {}) {
  return renderScreen(element, {
    ...options,
    params: { id: 'collaboration-1' },
    api: { [`GET ${COLLABORATION_PATH}`]: collaboration, ...api },
  });
}
