export { SavedScreen as default } from '../../src/features/discover/saved/SavedScreen';
