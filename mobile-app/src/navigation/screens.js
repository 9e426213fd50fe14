import { isOnboarded } from '@seedleaf/domain';
import { accountScreens, onboardingScreens, staffAccountScreens } from '../features/account';
import { authScreens } from '../features/auth';
import { cycleScreens } from '../features/cycle';
import { exportScreens } from '../features/export';
import { homeScreens } from '../features/home';
import { insightsScreens } from '../features/insights';
import { markersScreens } from '../features/markers';
import { partnerScreens } from '../features/partner';
import { plannerScreens } from '../features/planner';
import { protocolScreens } from '../features/protocol';
import { questionsScreens, specialistScreens } from '../features/questions';
import { reportsScreens } from '../features/reports';
import { reviewScreens } from '../features/review';
import { createTabNavigator } from './createTabNavigator';

const { Home, Markers, Protocol, Cycle, ...memberStackScreens } = {
  ...homeScreens,
  ...markersScreens,
  ...reportsScreens,
  ...plannerScreens,
  ...cycleScreens,
  ...protocolScreens,
  ...insightsScreens,
  ...questionsScreens,
  ...partnerScreens,
  ...exportScreens,
  ...accountScreens,
};

const SCREENS_BY_ROLE = {
  member: { Tabs: createTabNavigator({ Home, Markers, Protocol, Cycle }), ...memberStackScreens },
  reviewer: { ...reviewScreens, ...staffAccountScreens },
  specialist: { ...specialistScreens, ...staffAccountScreens },
};

/** Returns the only routes that `user` can reach, the initial one first. */
export function getStackScreens(user) {
  if (!user) return authScreens;
  if (user.role === 'member' && !isOnboarded(user)) return onboardingScreens;
  return SCREENS_BY_ROLE[user.role];
}
