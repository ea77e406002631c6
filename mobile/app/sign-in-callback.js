export { SignInCallbackScreen as default } from '../src/features/signIn/SignInCallbackScreen';
