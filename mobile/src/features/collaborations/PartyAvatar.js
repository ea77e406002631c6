import { Avatar } from '../../components';

export function PartyAvatar({ party: { name, image, role, isDeleted }, ...props }) {
  return <Avatar name={isDeleted ? undefined : name} image={image} kind={role} {...props} />;
}
