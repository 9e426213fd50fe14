import { ConfirmResultsScreen } from './screens/ConfirmResultsScreen';
import { ManualEntryScreen } from './screens/ManualEntryScreen';
import { ReportDetailScreen } from './screens/ReportDetailScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { UploadReportScreen } from './screens/UploadReportScreen';

export { FlagReasonList } from './components/FlagReasonList';
export { PendingReportsCard } from './components/PendingReportsCard';
export { RowCrop } from './components/RowCrop';
export { useReports } from './queries';

export const reportsScreens = {
  UploadReport: UploadReportScreen,
  ConfirmResults: ConfirmResultsScreen,
  ManualEntry: ManualEntryScreen,
  Reports: ReportsScreen,
  ReportDetail: ReportDetailScreen,
};
