import { ExportDataScreen } from './screens/ExportDataScreen';

export const exportScreens = { ExportData: ExportDataScreen };
