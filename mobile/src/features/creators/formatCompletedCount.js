import { formatNumber } from '../../lib';

/** Formats a creator's completed collaborations as "6 completed", or "New" for none. */
export function formatCompletedCount(completedCount) {
  return completedCount > 0 ? `${formatNumber(completedCount)} completed` : 'New';
}
