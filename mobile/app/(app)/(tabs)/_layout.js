import { Tabs } from 'expo-router/js-tabs';

import { useAccount } from '../../../src/auth';
import { HeaderAccessoryContext } from '../../../src/components';
import { useUnreadMessageCount } from '../../../src/features/chat';
import { TAB_NAMES_BY_ROLE, TabBar, TABS } from '../../../src/features/navigation';
import { NotificationBell } from '../../../src/features/notifications';

const BELL = <NotificationBell />;

export default function TabsLayout() {
  const { role } = useAccount();
  const unreadCounts = { inbox: useUnreadMessageCount() };
  return (
    <HeaderAccessoryContext value={BELL}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} unreadCounts={unreadCounts} />}
      >
        {Object.keys(TABS).map((name) => (
          <Tabs.Protected key={name} guard={TAB_NAMES_BY_ROLE[role].includes(name)}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </HeaderAccessoryContext>
  );
}
