/** Groups the scored `results` (newest first) into reports, newest first. */
export function listComparableReports(results) {
  const reportsById = new Map();
  for (const result of results.filter(({ status }) => status !== null)) {
    const { reportId: id, measuredOn, labName } = result;
    if (!reportsById.has(id)) reportsById.set(id, { id, measuredOn, labName, results: [] });
    reportsById.get(id).results.push(result);
  }
  return [...reportsById.values()];
}

/** Lists the results of `report` whose marker `otherReport` lacks. */
export function listUnmatchedResults(report, otherReport) {
  const otherCodes = new Set(otherReport.results.map(({ markerCode }) => markerCode));
  return report.results.filter(({ markerCode }) => !otherCodes.has(markerCode));
}

/**
 * Returns `[earlier, later]` for up to two `reportIds`. A missing first report is the newest; a
 * missing second one is the nearest that shares a marker with it, preferring an older report.
 */
export function selectReportPair(reports, reportIds) {
  const [first = reports[0], chosenSecond] = reportIds
    .map((reportId) => reports.find(({ id }) => id === reportId))
    .filter(Boolean);
  const firstIndex = reports.indexOf(first);
  const candidates = [...reports.slice(firstIndex + 1), ...reports.slice(0, firstIndex).reverse()];
  const sharesMarker = (report) =>
    listUnmatchedResults(first, report).length < first.results.length;
  const second = chosenSecond ?? candidates.find(sharesMarker) ?? candidates[0];
  return reports.indexOf(second) > firstIndex ? [second, first] : [first, second];
}
