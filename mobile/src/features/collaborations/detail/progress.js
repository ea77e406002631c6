const STEP_LABELS = ['Applied', 'Accepted', 'Brief', 'Approved', 'Posted', 'Done'];
const STEP_INDEX_BY_STATE = {
  applied: 0,
  requested: 0,
  accepted: 1,
  briefed: 2,
  in_revision: 2,
  approved: 3,
  content_posted: 4,
  completed: 5,
};

/** Returns each step's `label` and `status`: passed, current, upcoming, or ended for an early end. */
export function listProgressSteps({ origin, state, timeline }) {
  const reachedIndex = Math.max(...timeline.map((entry) => STEP_INDEX_BY_STATE[entry.state] ?? 0));
  const hasEndedEarly = !(state in STEP_INDEX_BY_STATE);
  const isInProgress = !hasEndedEarly && state !== 'completed';

  return STEP_LABELS.map((stepLabel, index) => {
    const label = index === 0 && origin === 'request' ? 'Request' : stepLabel;
    if (isInProgress && index === reachedIndex) return { label, status: 'current' };
    if (index <= reachedIndex) return { label, status: 'passed' };
    if (hasEndedEarly && index === reachedIndex + 1) return { label: 'Ended', status: 'ended' };
    return { label, status: 'upcoming' };
  });
}
