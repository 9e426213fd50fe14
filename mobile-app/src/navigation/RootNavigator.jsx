import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STAFF_ROLES } from '@seedleaf/domain';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { AppLock } from '../features/auth';
import { useUser } from '../shared/session';
import { useTheme } from '../shared/theme';
import { getStackScreens } from './screens';
import { renderStaffHomeLayout } from './renderStaffHomeLayout';

// The default on phones. Without it, a browser leaves inactive tabs in the keyboard focus order.
if (Platform.OS === 'web') enableScreens();

const RootStack = createNativeStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  const { primary, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, border, card: surface, notification: error },
  };
}

export function RootNavigator() {
  const user = useUser();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isStaff = STAFF_ROLES.includes(user?.role);
  return (
    <AppLock>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(getStackScreens(user)).map(([name, component], index) => (
            <RootStack.Screen
              key={name}
              name={name}
              component={component}
              layout={isStaff && index === 0 ? renderStaffHomeLayout : undefined}
            />
          ))}
        </RootStack.Navigator>
      </NavigationContainer>
    </AppLock>
  );
}
