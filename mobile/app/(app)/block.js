export { BlockScreen as default } from '../../src/features/safety/BlockScreen';
