import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/services';
import { ResultsEditor } from '../editor/ResultsEditor';
import { useCreateManualReport } from '../queries';

/** The optional params `collectedOn` and `labName` prefill the form. */
export function ManualEntryScreen({ route }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [id] = useState(createId);
  const createReport = useCreateManualReport();
  return (
    <ResultsEditor
      title={t('reports.manualTitle')}
      initialDetails={route.params}
      onSave={(submission) => createReport.mutateAsync({ id, ...submission })}
    />
  );
}
