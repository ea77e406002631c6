export { BrandScreen as default } from '../../../src/features/discover/brand/BrandScreen';
