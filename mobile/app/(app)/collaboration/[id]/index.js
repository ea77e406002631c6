export { CollaborationScreen as default } from '../../../../src/features/collaborations/detail/CollaborationScreen';
