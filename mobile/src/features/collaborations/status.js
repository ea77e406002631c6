// The wording of a collaboration's situation. The server decides the state and the turn.
import { COLLABORATION_STATES, formatDate } from '../../lib';
import { formatPartyName, getPartyByUserId } from './parties';

/** The next step by state and turn: `own` for the side that acts, `other` for the side that waits. */
const NEXT_STEPS = {
  applied: {
    brand: {
      own: 'Accept or decline this application.',
      other: 'We’ll tell you when they decide.',
    },
  },
  requested: {
    creator: {
      own: 'Read the offer, then accept or decline.',
      other: 'We’ll tell you when they decide.',
    },
  },
  accepted: {
    brand: { own: 'Send a brief with a deadline.', other: 'They’ll send you a brief next.' },
  },
  briefed: {
    creator: {
      own: 'Reply with your dates and content plan.',
      other: 'They’ll reply with dates and a content plan.',
    },
    brand: {
      own: 'Approve the plan, or ask for changes.',
      other: 'They’re reviewing your content plan.',
    },
  },
  in_revision: {
    creator: {
      own: 'Send a reply that covers their request.',
      other: 'They have your change request.',
    },
    brand: {
      own: 'Revise the brief to answer their request.',
      other: 'They have your change request.',
    },
  },
  approved: {
    creator: {
      own: 'Post your content, then add the links.',
      other: 'They’ll add links once the content is live.',
    },
  },
  content_posted: {
    brand: { own: 'Open the links, then mark it complete.', other: 'They’re checking your links.' },
  },
};

const ENDING_VERBS = {
  completed: 'marked it complete',
  cancelled: 'cancelled',
  declined: 'declined',
  withdrawn: 'withdrew',
};

/** Returns `{ title, message, reason? }`: the next step, or how the collaboration ended. */
export function getStatus(collaboration, role) {
  const { state, turn, timeline } = collaboration;
  if (turn === role) return { title: 'Your turn', message: NEXT_STEPS[state][turn].own };
  if (turn) return { title: `Waiting for the ${turn}`, message: NEXT_STEPS[state][turn].other };

  const { actorUserId, createdAt, reason } = timeline.at(-1);
  const actor = getPartyByUserId(collaboration, actorUserId);
  const event = actor.isDeleted
    ? COLLABORATION_STATES[state].label
    : `${formatPartyName(actor, role)} ${ENDING_VERBS[state]}`;
  return {
    title: state === 'completed' ? 'All done' : 'This didn’t go ahead',
    message: `${event} on ${formatDate(createdAt)}.`,
    reason,
  };
}

/** Explains why a form that is still open can no longer be sent. */
export function getUnavailableReason({ state }) {
  return `Not available now: the status is “${COLLABORATION_STATES[state].label}”.`;
}
