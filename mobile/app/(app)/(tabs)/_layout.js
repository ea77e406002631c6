import { Tabs } from 'expo-router/js-tabs';

import { useAccount } from '../../../src/auth';
import { TAB_NAMES_BY_ROLE, TabBar, TABS } from '../../../src/features/navigation';

export default function TabsLayout() {
  const { role } = useAccount();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} unreadCounts={{}} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Protected key={name} guard={TAB_NAMES_BY_ROLE[role].includes(name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
