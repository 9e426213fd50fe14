import { MarkerDetailScreen } from './screens/MarkerDetailScreen';
import { MarkersScreen } from './screens/MarkersScreen';

export { Sparkline } from './chart/Sparkline';
export { ComparisonGroups, formatTrendCounts, TREND_STYLES } from './components/ComparisonGroups';
export { HealthRing } from './components/HealthRing';
export { HealthRingsCard } from './components/HealthRingsCard';
export { MarkerPickerSheet } from './components/MarkerPickerSheet';
export { MarkerStatusChip } from './components/MarkerStatusChip';
export { ReferralNotices } from './components/ReferralNotices';
export { getResultFormValues, ResultFields } from './components/ResultFields';
export { ResultRow } from './components/ResultRow';
export { RowGroup } from './components/RowGroup';
export { UploadPrompt } from './components/UploadPrompt';
export { useResultEditor } from './components/useResultEditor';
export { useResults } from './queries';
export { useMarkerFormat } from './useMarkerFormat';

export const markersScreens = { Markers: MarkersScreen, MarkerDetail: MarkerDetailScreen };
