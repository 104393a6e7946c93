import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useProfile } from '../features/profile/use-profile';
import { useIsDeskWidth } from '../ui/theme';
import { features } from './features';
import { TabBar, type NamedTab } from './TabBar';

const Tabs = createBottomTabNavigator();

const allTabs = features.flatMap((feature) =>
  Object.entries(feature.tabs ?? {}).map(([name, tab]) => ({ ...tab, name }) as NamedTab),
);

export function TabNavigator(): ReactElement {
  const { roles } = useProfile();
  const isDeskWidth = useIsDeskWidth();
  const tabs = allTabs.filter(({ role }) => role === undefined || roles.includes(role));
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} tabs={tabs} isVertical={isDeskWidth} />}
      screenOptions={{ headerShown: false, tabBarPosition: isDeskWidth ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
