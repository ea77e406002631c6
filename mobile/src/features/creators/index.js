export { CreatorCardSkeleton } from './CreatorCardSkeleton';
export { CreatorHeader } from './CreatorHeader';
