export { CreatorScreen as default } from '../../../src/features/creators/CreatorScreen';
