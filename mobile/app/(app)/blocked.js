export { BlockedAccountsScreen as default } from '../../src/features/safety/BlockedAccountsScreen';
