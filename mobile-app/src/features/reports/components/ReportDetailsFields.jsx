import { getCollectionDateMessage, reportDetailsSchema } from '@seedleaf/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField, useSchemaForm } from '../../../shared/components';
import { useToday, useUser } from '../../../shared/session';

/** The form that ReportDetailsFields binds, starting from the details of `report` if given. */
export function useReportDetailsForm(report) {
  const user = useUser();
  const today = useToday();
  const schema = reportDetailsSchema.superRefine(({ collectedOn }, context) => {
    const message = getCollectionDateMessage(collectedOn, user, today);
    if (message) context.addIssue({ code: 'custom', path: ['collectedOn'], message });
  });
  return useSchemaForm(schema, {
    collectedOn: report?.collectedOn ?? null,
    labName: report?.labName ?? '',
  });
}

export function hasDetailsError(form) {
  return Object.keys(reportDetailsSchema.shape).some((name) => form.getFieldState(name).invalid);
}

export function ReportDetailsFields({ control, isNewReport }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <FormDateField
        control={control}
        name="collectedOn"
        label={t('reports.fields.collectedOn')}
        maxDate={today}
        hint={isNewReport ? t('reports.fields.collectedOnHint') : undefined}
        hasShortcuts={isNewReport}
      />
      <FormTextField
        control={control}
        name="labName"
        label={t('reports.fields.labName')}
        icon={FlaskConical}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
