import { formatCount, formatDate, formatRelativeDay, getDaysUntil } from '../../lib';
import { getLatestEntry } from './briefs/history';

const APPROACHING_DAY_COUNT = 7;

/** Returns `{ label, tone }` for an overdue or approaching `deadline`, otherwise null. */
export function getDeadlineAlert(deadline) {
  if (!deadline) return null;
  const dayCount = getDaysUntil(deadline);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'error' };
  if (dayCount > APPROACHING_DAY_COUNT) return null;
  return { label: `Due ${formatRelativeDay(deadline)}`, tone: 'warning' };
}

/** Returns a warning if `travelEnd` is after the deadline of the latest brief, otherwise null. */
export function getTravelWarning(briefVersions, travelEnd) {
  const deadline = getLatestEntry(briefVersions, 'brief')?.deadline;
  if (!deadline || !travelEnd || travelEnd <= deadline) return null;
  return `The content is due on ${formatDate(deadline)}, before this trip ends.`;
}
