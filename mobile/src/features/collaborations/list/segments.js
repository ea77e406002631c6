const FIND_CAMPAIGN = { actionLabel: 'Discover campaigns', href: '/discover' };
const REVIEW_APPLICANTS = { actionLabel: 'Review applicants', href: '/applicants' };

/** Each segment's label, and its empty state for each role. */
export const SEGMENTS = {
  applications: {
    label: 'Applications',
    icon: 'send-outline',
    emptyTitle: 'No open applications',
    creator: { message: 'Apply to a campaign and follow its progress here.', ...FIND_CAMPAIGN },
    brand: {
      message: 'Creators who apply to your campaigns appear here.',
      actionLabel: 'See your campaigns',
      href: '/campaigns',
    },
  },
  requests: {
    label: 'Requests',
    icon: 'email-outline',
    emptyTitle: 'No open requests',
    creator: {
      message: 'Share a trip, and brands along your route can invite you.',
      actionLabel: 'Go to trips',
      href: '/trips',
    },
    brand: {
      message: 'Invite a creator who is already travelling your way.',
      actionLabel: 'Find travellers',
      href: '/travellers',
    },
  },
  active: {
    label: 'Active',
    icon: 'handshake-outline',
    emptyTitle: 'Nothing in progress',
    creator: { message: 'Accepted collaborations and their briefs appear here.', ...FIND_CAMPAIGN },
    brand: { message: 'Accept a creator to start on a brief together.', ...REVIEW_APPLICANTS },
  },
  done: {
    label: 'Done',
    icon: 'flag-checkered',
    emptyTitle: 'Nothing finished yet',
    creator: { message: 'Past collaborations stay here for you to look up.', ...FIND_CAMPAIGN },
    brand: { message: 'Past collaborations stay here for you to look up.', ...REVIEW_APPLICANTS },
  },
};

const OPENING_ORDER = ['active', 'requests', 'applications'];

/** Returns the first segment that awaits the user, or else the first with any collaboration. */
export function getInitialSegment(countsBySegment) {
  return (
    OPENING_ORDER.find((segment) => countsBySegment[segment].ownTurnCount > 0) ??
    OPENING_ORDER.find((segment) => countsBySegment[segment].count > 0) ??
    'applications'
  );
}
