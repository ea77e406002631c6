export { WelcomeScreen as default } from '../../src/features/signIn/WelcomeScreen';
