import { formatCount, formatRelativeDay, getDaysUntil } from '../../lib';

const APPROACHING_DAY_COUNT = 7;

/** Returns `{ label, tone }` for an overdue or approaching `deadline`, otherwise null. */
export function getDeadlineAlert(deadline) {
  if (!deadline) return null;
  const dayCount = getDaysUntil(deadline);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'error' };
  if (dayCount > APPROACHING_DAY_COUNT) return null;
  return { label: `Due ${formatRelativeDay(deadline)}`, tone: 'warning' };
}
