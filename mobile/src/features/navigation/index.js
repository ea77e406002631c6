export { canEditProfile, getHomePath, isApproved, needsOnboarding } from './access';
export { CrashBoundary } from './CrashBoundary';
export { TabBar } from './TabBar';
export { TAB_NAMES_BY_ROLE, TABS } from './tabs';
