export { CreatorCardSkeleton } from './CreatorCardSkeleton';
export { CreatorHeader } from './CreatorHeader';
export { SocialProfileList } from './SocialProfileList';
