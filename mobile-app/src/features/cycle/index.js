import { CycleScreen } from './screens/CycleScreen';
import { PartnerCycleScreen } from './screens/PartnerCycleScreen';

export { PARTNER_SUMMARY_KEY, useIsCycleTabVisible, usePartnerSummary } from './queries';
export { useCycleSummary } from './useCycleSummary';

export const cycleScreens = { Cycle: CycleScreen, PartnerCycle: PartnerCycleScreen };
