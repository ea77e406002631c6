export { LegalScreen as default } from '../../src/features/legal/LegalScreen';
