import { useAccount } from '../../auth';
import { Avatar } from '../../components';

/** The picture of a conversation's other participant. */
export function PeerAvatar({ peer, size }) {
  const { role } = useAccount();
  return (
    <Avatar
      name={peer.isDeleted ? undefined : peer.name}
      image={peer.image}
      kind={role === 'creator' ? 'brand' : 'creator'}
      size={size}
    />
  );
}
