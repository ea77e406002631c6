export { DecisionsScreen as default } from '../../src/features/review/DecisionsScreen';
