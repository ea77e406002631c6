export { SuspendedAccountsScreen as default } from '../../src/features/review/SuspendedAccountsScreen';
