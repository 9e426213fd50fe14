import { TestPlanScreen } from './screens/TestPlanScreen';
import { VisitSummaryScreen } from './screens/VisitSummaryScreen';

export { NextTestCard } from './components/NextTestCard';
export { useCycleTestWindows } from './useCycleTestWindows';

export const plannerScreens = { TestPlan: TestPlanScreen, VisitSummary: VisitSummaryScreen };
