import { TAB_NAMES_BY_ROLE } from './tabs';

export function isApproved(account) {
  return Boolean(account?.role) && account.status === 'approved';
}

/** Returns whether `account` still has to choose a role and submit its profile. */
export function needsOnboarding(account) {
  return !account.role && account.status === 'pending';
}

export function canEditProfile(account) {
  return Boolean(account?.creatorProfile ?? account?.brand) && account.status !== 'suspended';
}

/** Returns the first screen for `account`, which is null when signed out. */
export function getHomePath(account) {
  if (!account) return '/welcome';
  if (isApproved(account)) return `/${TAB_NAMES_BY_ROLE[account.role][0]}`;
  return needsOnboarding(account) ? '/choose-role' : '/status';
}
