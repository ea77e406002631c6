import { formatCount, formatNumber } from '../../lib';

const REQUIRED_MESSAGE = 'This field is required.';

function getTooSmallMessage({ origin, minimum }) {
  if (origin === 'string') {
    return minimum === 1 ? REQUIRED_MESSAGE : `Use at least ${formatCount(minimum, 'character')}.`;
  }
  if (origin === 'array') return `Add at least ${minimum === 1 ? 'one' : minimum}.`;
  return `Enter ${formatNumber(minimum)} or more.`;
}

function getTooBigMessage({ origin, maximum }) {
  if (origin === 'string') return `Use ${formatCount(maximum, 'character')} or fewer.`;
  if (origin === 'array') return `Keep this to ${formatNumber(maximum)} or fewer.`;
  return `Enter ${formatNumber(maximum)} or less.`;
}

/** Returns the user-facing message of a zod issue that has none of its own. */
export function getIssueMessage(issue) {
  if (issue.code === 'too_small') return getTooSmallMessage(issue);
  if (issue.code === 'too_big') return getTooBigMessage(issue);
  // A nullable field is a union whose first member holds the constraints.
  if (issue.code === 'invalid_union' && issue.errors[0]) return issue.errors[0][0].message;
  if ([undefined, null, ''].includes(issue.input)) return REQUIRED_MESSAGE;
  return issue.code === 'invalid_value' ? 'Choose one of the options.' : 'This doesn’t look right.';
}

/** Returns the message of a react-hook-form error, or of the first invalid item in a list. */
export function getFieldErrorMessage(error) {
  if (!error) return undefined;
  const itemError = Array.isArray(error) ? error.find(Boolean) : undefined;
  return error.message ?? error.root?.message ?? itemError?.message;
}
