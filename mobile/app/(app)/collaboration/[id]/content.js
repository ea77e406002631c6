export { ContentScreen as default } from '../../../../src/features/collaborations/content/ContentScreen';
