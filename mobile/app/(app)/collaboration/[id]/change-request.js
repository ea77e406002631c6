export { ChangeRequestScreen as default } from '../../../../src/features/collaborations/briefs/ChangeRequestScreen';
