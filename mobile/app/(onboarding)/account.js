export { ReducedProfileScreen as default } from '../../src/features/profile/ReducedProfileScreen';
