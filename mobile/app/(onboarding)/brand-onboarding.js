export { BrandOnboardingScreen as default } from '../../src/features/onboarding/BrandOnboardingScreen';
