export { CreatorOnboardingScreen as default } from '../../src/features/onboarding/CreatorOnboardingScreen';
