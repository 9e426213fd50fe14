import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ChoiceRows, ListRow, Sheet, useDisclosure } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';

/** A row that shows `report` and opens a sheet to replace it with one of `reports`. */
export function ReportSelector({ label, report, reports, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sheet = useDisclosure();
  const date = formatDate(report.measuredOn, 'long');
  const describeReport = ({ labName, results }) =>
    [t('insights.compare.markerCount', { count: results.length }), labName]
      .filter(Boolean)
      .join(' · ');

  function handleChange(reportId) {
    onChange(reportId);
    sheet.close();
  }

  return (
    <>
      <ListRow
        icon={FileText}
        title={date}
        titleVariant="bodyStrong"
        subtitle={describeReport(report)}
        label={[label, date, describeReport(report)].join(', ')}
        onPress={sheet.open}
      />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} title={label}>
        <ChoiceRows
          label={label}
          isLabelHidden
          options={reports.map((option) => ({
            value: option.id,
            label: formatDate(option.measuredOn, 'long'),
            description: describeReport(option),
          }))}
          value={report.id}
          onChange={handleChange}
        />
      </Sheet>
    </>
  );
}
