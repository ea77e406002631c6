import { StackScreen } from '../../components';
import { ProfileContent } from './ProfileContent';

/** The profile of a user who cannot reach the tabs. */
export function ReducedProfileScreen() {
  return (
    <StackScreen title="Profile">
      <ProfileContent />
    </StackScreen>
  );
}
