import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useIsCycleTabVisible } from '../features/cycle';
import { ScreenFrameContext } from '../shared/components';
import { HubMenu } from './HubMenu';
import { TAB_BAR_HEIGHT, TabBar, useTabBarOffset } from './TabBar';

const Tab = createBottomTabNavigator();

/** Mounts an unfocused tab in a background render, so neither launch nor its first visit waits. */
function PrerenderedTab({ children }) {
  const isFocused = useIsFocused();
  const isPrerendered = useDeferredValue(true, false);
  return isFocused || isPrerendered ? children : null;
}

const SCREEN_OPTIONS = { headerShown: false, lazy: false };
const renderTabLayout = ({ children }) => <PrerenderedTab>{children}</PrerenderedTab>;
const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function createTabNavigator(tabScreens) {
  return function TabNavigator() {
    const isCycleTabVisible = useIsCycleTabVisible();
    const tabBarInset = useTabBarOffset() + TAB_BAR_HEIGHT;
    const frame = useMemo(() => ({ headerLeft: <HubMenu />, tabBarInset }), [tabBarInset]);
    return (
      <ScreenFrameContext value={frame}>
        <Tab.Navigator
          tabBar={renderTabBar}
          screenLayout={renderTabLayout}
          screenOptions={SCREEN_OPTIONS}
        >
          {Object.entries(tabScreens)
            .filter(([name]) => name !== 'Cycle' || isCycleTabVisible)
            .map(([name, component]) => (
              <Tab.Screen key={name} name={name} component={component} />
            ))}
        </Tab.Navigator>
      </ScreenFrameContext>
    );
  };
}
