import { TabScreen } from '../../components';
import { ProfileContent } from './ProfileContent';

export function ProfileScreen() {
  return (
    <TabScreen scroll title="Profile">
      <ProfileContent />
    </TabScreen>
  );
}
