import { REPORT_FILE_EXTENSIONS } from '../reports/index.js';

function describeReportFile({ reportId, fileIndex, mimeType, byteCount }, reports) {
  const { collectedOn } = reports.find(({ id }) => id === reportId);
  const extension = REPORT_FILE_EXTENSIONS[mimeType];
  const archivePath = `reports/${collectedOn}_${reportId}_${fileIndex + 1}.${extension}`;
  return { reportId, archivePath, mimeType, byteCount };
}

/**
 * Arranges a member's records by record type, with answers and the health profile as types of
 * their own. `reportFiles` keeps its order and gains each file's path inside the archive.
 */
export function buildExportRecords({ user, reports, reportFiles, questions, ...otherRecords }) {
  const { healthProfile, ...profile } = user;
  return {
    profile,
    healthProfile,
    reports,
    reportFiles: reportFiles.map((file) => describeReportFile(file, reports)),
    ...otherRecords,
    questions: questions.map(({ answers, ...question }) => question),
    answers: questions.flatMap(({ id: questionId, answers }) =>
      answers.map((answer) => ({ ...answer, questionId })),
    ),
  };
}
