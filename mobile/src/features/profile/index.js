export { useAppearanceSync } from './appearance';
export { BrandForm } from './BrandForm';
export { CreatorForm } from './CreatorForm';
export { ProfileCard } from './ProfileCard';
