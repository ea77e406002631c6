export { ChooseRoleScreen as default } from '../../src/features/onboarding/ChooseRoleScreen';
