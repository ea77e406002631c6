export { CreatorCardSkeleton } from './CreatorCardSkeleton';
export { CreatorHeader } from './CreatorHeader';
export { formatCompletedCount } from './formatCompletedCount';
