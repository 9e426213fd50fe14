import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button, Intro, Stack, useToast } from '../../../shared/components';
import { useDeleteReport, useRetryReport } from '../queries';
import { ProgressSteps } from './ProgressSteps';

function ExtractionFailure({ report, onTypeResults, onFileDiscarded }) {
  const { t } = useTranslation();
  const toast = useToast();
  const retryReport = useRetryReport(report.id);
  const deleteReport = useDeleteReport(report.id);
  return (
    <>
      <Intro
        icon={FileX}
        tone="error"
        title={t('reports.failure.title')}
        message={report.errorText}
      />
      <Stack gap="sm">
        <Button
          icon={FileUp}
          title={t('reports.failure.replace')}
          isBusy={deleteReport.isPending}
          onPress={() => deleteReport.mutateAsync().then(onFileDiscarded, toast.showError)}
        />
        <Button
          variant="outline"
          icon={Keyboard}
          title={t('reports.failure.type')}
          onPress={onTypeResults}
        />
        <Button
          variant="text"
          icon={RefreshCw}
          title={t('reports.failure.retry')}
          isBusy={retryReport.isPending}
          onPress={() => retryReport.mutateAsync().catch(toast.showError)}
        />
      </Stack>
    </>
  );
}

/** For a report that has no rows to confirm: it is still being read, or reading it failed. */
export function ExtractionStatus({ report, ...failureProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (report.status === 'failed') return <ExtractionFailure report={report} {...failureProps} />;
  return (
    <>
      <ProgressSteps step="reading" />
      <Button
        variant="text"
        title={t('reports.upload.later')}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}
