export { CollabsScreen as default } from '../../../src/features/collaborations/list/CollabsScreen';
