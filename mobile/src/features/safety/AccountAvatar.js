import { Avatar } from '../../components';

/** The picture of an API `AccountSummary`. */
export function AccountAvatar({ account, size }) {
  return (
    <Avatar
      kind={account.role}
      name={account.isDeleted ? undefined : account.name}
      image={account.image}
      size={size}
    />
  );
}
