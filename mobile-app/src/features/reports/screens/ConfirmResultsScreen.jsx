import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../../shared/components';
import { DeleteReportButton } from '../components/DeleteReportButton';
import { ResultsEditor } from '../editor/ResultsEditor';
import { useConfirmReport, useReport } from '../queries';
import { ExtractionStatus } from '../upload/ExtractionStatus';

/** Resumes a report in any status. With `opensEditor`, a failed one goes straight to typing. */
export function ConfirmResultsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reportId, opensEditor = false } = route.params;
  const query = useReport(reportId);
  const confirmReport = useConfirmReport(reportId);
  const report = query.data;
  const title = t('reports.confirmTitle');
  // The editor stays open whatever a later refetch says, so that it never discards the edits.
  const [isEditorOpen, setIsEditorOpen] = useState(opensEditor);
  if (report?.status === 'needs_confirm' && !isEditorOpen) setIsEditorOpen(true);

  if (report && isEditorOpen) {
    return <ResultsEditor title={title} report={report} onSave={confirmReport.mutateAsync} />;
  }
  return (
    <Screen title={title} headerRight={report && <DeleteReportButton report={report} />}>
      <QueryState query={query}>
        {({ status, collectedOn, labName }) =>
          status === 'confirmed' ? (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('reports.alreadySaved')}
              action={{
                label: t('reports.viewReport'),
                onPress: () => navigation.replace('ReportDetail', { reportId }),
              }}
            />
          ) : (
            <ExtractionStatus
              report={report}
              onTypeResults={() => setIsEditorOpen(true)}
              onFileDiscarded={() => navigation.replace('UploadReport', { collectedOn, labName })}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
