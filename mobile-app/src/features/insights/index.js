import { CompareReportsScreen } from './screens/CompareReportsScreen';
import { InsightsScreen } from './screens/InsightsScreen';

export { LatestInsightCard } from './components/LatestInsightCard';

export const insightsScreens = { Insights: InsightsScreen, CompareReports: CompareReportsScreen };
