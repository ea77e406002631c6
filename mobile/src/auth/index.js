export { useAccountQuery, useSetAccount } from './AccountSync';
export { useAccount, useSession } from './SessionContext';
export { SessionProvider } from './SessionProvider';
export { useSignOut } from './signOut';
export { useCompleteSignIn, useStartSignIn } from './signIn';
