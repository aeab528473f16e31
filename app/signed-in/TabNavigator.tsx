import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '@/types/routes';
import { areas } from './areas';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const tabs = areas.flatMap(({ tab }) => tab ?? []);

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
