import { Redirect } from 'expo-router';

import { useAccount } from '../../auth';
import { getHomePath } from './access';

/** The route that a launch and every failed guard fall back to. */
export function HomeRedirect() {
  return <Redirect href={getHomePath(useAccount())} />;
}
