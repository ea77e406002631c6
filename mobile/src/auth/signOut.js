import { useApiClient } from '../api';
import { useAccount, useSession } from './SessionContext';

/** Returns the function that revokes the token and deletes the user's data from this device. */
export function useSignOut() {
  const client = useApiClient();
  const account = useAccount();
  const clearSession = useSession((session) => session.clearSession);
  return () => {
    // Sign-out must work offline, so it does not depend on the revocation.
    client.DELETE('/auth/session').catch(() => {});
    return clearSession(account.id);
  };
}
