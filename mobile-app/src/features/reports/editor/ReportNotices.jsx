import { getCollectionDateMessage } from '@seedleaf/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice, PrivacyGate } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useToday, useUser } from '../../../shared/session';

/** What the member should know before confirming `report`, whose details `form` edits. */
export function ReportNotices({ report, form }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const user = useUser();
  const today = useToday();
  const collectedOn = useWatch({ control: form.control, name: 'collectedOn' });
  const { printedCollectedOn = null, duplicateOf = null } = report ?? {};
  const offersPrintedDate =
    printedCollectedOn !== null &&
    printedCollectedOn !== collectedOn &&
    getCollectionDateMessage(printedCollectedOn, user, today) === null;

  const acceptPrintedDate = () =>
    form.setValue('collectedOn', printedCollectedOn, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      {offersPrintedDate && (
        <Notice
          tone="warning"
          icon={CalendarDays}
          message={t('reports.notices.printedDate', {
            date: formatDate(printedCollectedOn, 'long'),
          })}
          action={{ label: t('reports.notices.acceptPrintedDate'), onPress: acceptPrintedDate }}
        />
      )}
      {duplicateOf && (
        <Notice
          icon={Copy}
          title={t('reports.notices.duplicateTitle')}
          message={t('reports.notices.duplicate', {
            date: formatDate(duplicateOf.collectedOn, 'long'),
          })}
        />
      )}
      <PrivacyGate />
    </>
  );
}
