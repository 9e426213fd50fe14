import { getAccessLog } from '../account/service.js';
import { getCycleHistory } from '../cycle/service.js';
import { listInsights } from '../insights/service.js';
import { listResults } from '../markers/service.js';
import { getShareSettings, listPartnerLinks } from '../partner/service.js';
import { listDismissals } from '../planner/service.js';
import { listProtocolRecords } from '../protocol/service.js';
import { listQuestions } from '../questions/service.js';
import { listExtractedRows, listReportFiles, listReports } from '../reports/service.js';

/** The input of `buildExportRecords`. Each module decides which of its fields a member may see. */
export async function loadMemberRecords(context, user) {
  const { entries, ovulationTests } = await getCycleHistory(context, user);
  const reports = await listReports(context, user);
  const extractedRows = [];
  for (const { id } of reports)
    extractedRows.push(...(await listExtractedRows(context, user.id, id)));
  return {
    user,
    reports,
    reportFiles: await listReportFiles(context, user.id),
    extractedRows,
    results: await listResults(context, user.id),
    cycleEntries: entries,
    ovulationTests,
    ...(await listProtocolRecords(context, user)),
    insights: await listInsights(context, user.id),
    questions: await listQuestions(context, user),
    testDismissals: await listDismissals(context, user),
    shareSettings: await getShareSettings(context, user),
    partnerLinks: await listPartnerLinks(context, user),
    staffAccesses: (await getAccessLog(context, user)).entries,
  };
}
