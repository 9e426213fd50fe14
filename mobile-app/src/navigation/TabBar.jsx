import { LinearGradient } from 'expo-linear-gradient';
import Activity from 'lucide-react-native/icons/activity';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glass } from '../shared/components';
import { useServices } from '../shared/services';
import { spacing, useTheme, withOpacity } from '../shared/theme';
import { QuickAddMenu } from './QuickAddMenu';
import { TabBarItem } from './TabBarItem';

export const TAB_BAR_HEIGHT = 60;
const LEADING_TAB_COUNT = 2;
// Content fades out behind the bar, so that none shows in the gap below it.
const FADE_LOCATIONS = [0, 0.7];
const TAB_ICONS = { Home: House, Markers: Activity, Protocol: ListChecks, Cycle: CalendarHeart };

/** The distance from the bottom of the window to the tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.ms);
}

const RouteTab = memo(function RouteTab({ name, isActive, navigate }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handlePress() {
    if (isActive) return;
    haptics.playSelection();
    navigate(name);
  }

  return (
    <TabBarItem
      role="tab"
      aria-selected={isActive}
      isActive={isActive}
      icon={TAB_ICONS[name]}
      label={t(`navigation.tabs.${name}`)}
      onPress={handlePress}
    />
  );
});

/** A floating pill. Every item has the same width, with or without the Cycle tab. */
export function TabBar({ state, navigation }) {
  const { colors, shadows } = useTheme();
  const bottom = useTabBarOffset();
  const activeName = state.routes[state.index].name;

  const renderTabs = (names) => (
    <View role="tablist" style={[styles.tabs, { flex: names.length }]}>
      {names.map((name) => (
        <RouteTab
          key={name}
          name={name}
          isActive={name === activeName}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );

  return (
    <View role="navigation" style={[styles.container, { paddingBottom: bottom }]}>
      <LinearGradient
        colors={[withOpacity(colors.background, 0), colors.background]}
        locations={FADE_LOCATIONS}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View style={[styles.bar, styles.corners, shadows.toast, { borderColor: colors.border }]}>
        <Glass style={styles.corners} />
        {renderTabs(state.routeNames.slice(0, LEADING_TAB_COUNT))}
        <QuickAddMenu />
        {renderTabs(state.routeNames.slice(LEADING_TAB_COUNT))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.card,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 440,
    height: TAB_BAR_HEIGHT,
    padding: spacing.xs,
    borderWidth: 1,
  },
  corners: { borderRadius: TAB_BAR_HEIGHT / 2 },
  tabs: { flexDirection: 'row' },
});
