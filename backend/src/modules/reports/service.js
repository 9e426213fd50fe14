export { listExtractedRows, listReportFiles, listReports } from './readService.js';
export {
  getUncertainRow,
  readUncertainRowCrop,
  resolveUncertainRow,
} from './uncertainRowService.js';
