import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useIsCycleTabVisible } from '../features/cycle';
import { ScreenFrameContext } from '../shared/components';
import { HubMenu } from './HubMenu';
import { TAB_BAR_HEIGHT, TabBar, useTabBarOffset } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function createTabNavigator(tabScreens) {
  return function TabNavigator() {
    const isCycleTabVisible = useIsCycleTabVisible();
    const tabBarInset = useTabBarOffset() + TAB_BAR_HEIGHT;
    const frame = useMemo(() => ({ headerLeft: <HubMenu />, tabBarInset }), [tabBarInset]);
    return (
      <ScreenFrameContext value={frame}>
        <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
          {Object.entries(tabScreens)
            .filter(([, component]) => component)
            .filter(([name]) => name !== 'Cycle' || isCycleTabVisible)
            .map(([name, component]) => (
              <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
      </ScreenFrameContext>
    );
  };
}
