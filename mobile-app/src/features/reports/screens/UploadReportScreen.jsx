import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormFooter,
  QueryState,
  Screen,
  Text,
  useDiscardGuard,
  useFormSubmit,
} from '../../../shared/components';
import {
  hasDetailsError,
  ReportDetailsFields,
  useReportDetailsForm,
} from '../components/ReportDetailsFields';
import { useReport } from '../queries';
import { ExtractionStatus } from '../upload/ExtractionStatus';
import { FileSelection } from '../upload/FileSelection';
import { ProgressSteps } from '../upload/ProgressSteps';
import { useFileSelection } from '../upload/useFileSelection';
import { useReportUpload } from '../upload/useReportUpload';

function UploadedReport({ reportId, navigation, onFileDiscarded }) {
  const { t } = useTranslation();
  const query = useReport(reportId);
  const isReady = ['needs_confirm', 'confirmed'].includes(query.data?.status);
  const openEditor = () => navigation.replace('ConfirmResults', { reportId, opensEditor: true });
  return (
    <Screen
      title={t('reports.upload.title')}
      footer={isReady && <Button title={t('reports.upload.checkResults')} onPress={openEditor} />}
    >
      <QueryState query={query}>
        {(report) =>
          isReady ? (
            <ProgressSteps step="ready" rowCount={report.rowCount} />
          ) : (
            <ExtractionStatus
              report={report}
              onTypeResults={openEditor}
              onFileDiscarded={onFileDiscarded}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** The optional params `collectedOn` and `labName` prefill the form. */
export function UploadReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const selection = useFileSelection();
  const form = useReportDetailsForm(route.params);
  const { sendReport, cancelUpload, percent, isUploading } = useReportUpload();
  const [reportId, setReportId] = useState(null);
  const hasInput = form.formState.isDirty || selection.files.length > 0;
  const { discardSheet, allowLeaving } = useDiscardGuard(hasInput && !reportId);

  const submitForm = useFormSubmit(form, async (details) => {
    const report = await sendReport(details, selection.files);
    if (report) setReportId(report.id);
  });

  async function handleSubmit() {
    if (!selection.validateFiles()) return;
    await submitForm();
    // The fields follow the list of files, which can push them out of view.
    if (hasDetailsError(form)) scrollRef.current?.scrollToEnd();
  }

  function openManualEntry() {
    allowLeaving();
    navigation.replace('ManualEntry', form.getValues());
  }

  if (reportId) {
    return (
      <UploadedReport
        reportId={reportId}
        navigation={navigation}
        onFileDiscarded={() => {
          // Of several pages, the member needs to replace only the one that the error names.
          if (selection.files.length === 1) selection.removeFile(selection.files[0]);
          setReportId(null);
        }}
      />
    );
  }
  if (isUploading) {
    return (
      <Screen title={t('reports.upload.title')}>
        <ProgressSteps step="uploading" percent={percent} />
        <Button variant="text" title={t('reports.upload.cancel')} onPress={cancelUpload} />
        {discardSheet}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('reports.upload.title')}
      scrollRef={scrollRef}
      footer={
        <FormFooter
          control={form.control}
          title={t('reports.upload.submit')}
          onSubmit={handleSubmit}
        />
      }
    >
      <Text color="textSecondary">{t('reports.upload.introduction')}</Text>
      <FileSelection selection={selection} />
      <ReportDetailsFields control={form.control} isNewReport />
      {selection.files.length === 0 && (
        <Button variant="text" title={t('reports.upload.typeInstead')} onPress={openManualEntry} />
      )}
      {discardSheet}
    </Screen>
  );
}
