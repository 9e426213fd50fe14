import { compareResultLists } from '@seedleaf/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DisclaimerBanner,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
} from '../../../shared/components';
import { useUser } from '../../../shared/session';
import {
  ComparisonGroups,
  formatTrendCounts,
  ResultRow,
  UploadPrompt,
  useResults,
} from '../../markers';
import { ReportSelector } from '../components/ReportSelector';
import { listComparableReports, listUnmatchedResults, selectReportPair } from '../reportSelection';

function UnmatchedResults({ title, results }) {
  if (results.length === 0) return null;
  return (
    <ListGroup title={title}>
      {results.map((result) => (
        <ResultRow key={result.id} result={result} />
      ))}
    </ListGroup>
  );
}

function ReportComparison({ reports, initialReportId }) {
  const { t } = useTranslation();
  const { healthProfile } = useUser();
  const [reportIds, setReportIds] = useState([initialReportId]);
  const [earlier, later] = selectReportPair(reports, reportIds);
  const comparisons = compareResultLists(earlier.results, later.results, healthProfile);

  const renderSelector = (label, report, otherReport) => (
    <ReportSelector
      label={label}
      report={report}
      reports={reports.filter(({ id }) => id !== otherReport.id)}
      onChange={(reportId) => setReportIds([reportId, otherReport.id])}
    />
  );

  return (
    <>
      <ListGroup footer={t('insights.compare.conversionNote')}>
        {renderSelector(t('insights.compare.earlier'), earlier, later)}
        {renderSelector(t('insights.compare.later'), later, earlier)}
      </ListGroup>
      <Card padding="none">
        <ListRow
          icon={ArrowLeftRight}
          title={t('insights.compare.sharedCount', { count: comparisons.length })}
          titleVariant="bodyStrong"
          subtitle={formatTrendCounts(t, comparisons) || t('insights.compare.nothingShared')}
        />
        <ComparisonGroups comparisons={comparisons} />
      </Card>
      <UnmatchedResults
        title={t('insights.compare.onlyLater')}
        results={listUnmatchedResults(later, earlier)}
      />
      <UnmatchedResults
        title={t('insights.compare.onlyEarlier')}
        results={listUnmatchedResults(earlier, later)}
      />
      <DisclaimerBanner />
    </>
  );
}

export function CompareReportsScreen({ route }) {
  const { t } = useTranslation();
  const query = useResults();
  const reports = listComparableReports(query.data?.results ?? []);
  return (
    <Screen title={t('insights.compare.title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={() => reports.length < 2}
        empty={
          <UploadPrompt
            icon={ArrowLeftRight}
            title={t('insights.compare.emptyTitle')}
            message={t('insights.compare.emptyMessage')}
          />
        }
      >
        {() => <ReportComparison reports={reports} initialReportId={route.params?.reportId} />}
      </QueryState>
    </Screen>
  );
}
