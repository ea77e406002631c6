export { AccountStatusScreen as default } from '../../src/features/onboarding/AccountStatusScreen';
