export { HomeRedirect as default } from '../src/features/navigation/HomeRedirect';
