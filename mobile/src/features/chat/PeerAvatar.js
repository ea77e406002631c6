import { useAccount } from '../../auth';
import { AccountAvatar } from '../../components';

/** The picture of a conversation's other participant. */
export function PeerAvatar({ peer, size }) {
  const role = useAccount().role === 'creator' ? 'brand' : 'creator';
  return <AccountAvatar account={{ ...peer, role }} size={size} />;
}
