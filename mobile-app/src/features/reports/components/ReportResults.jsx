import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, Notice, QueryState } from '../../../shared/components';
import { ResultRow, useMarkerFormat, useResultEditor, useResults } from '../../markers';

function ResultGroup({ results, onEdit, ...groupProps }) {
  const { t } = useTranslation();
  const { formatValue, formatPrintedValue } = useMarkerFormat();
  if (results.length === 0) return null;

  function describePrintedValue(result) {
    const text = formatPrintedValue(result);
    return text === formatValue(result) ? null : t('reports.row.printedAs', { text });
  }

  const describeCorrection = ({ correctedFrom }) =>
    correctedFrom && t('reports.detail.corrected', { value: formatPrintedValue(correctedFrom) });

  return (
    <ListGroup {...groupProps}>
      {results.map((result) => (
        <ResultRow
          key={result.id}
          result={result}
          subtitle={describePrintedValue(result)}
          notes={[describeCorrection(result)]}
          hasStatus={result.markerCode !== null}
          accessory={<Icon icon={Pencil} size={16} color="textMuted" />}
          onPress={() => onEdit(result)}
        />
      ))}
    </ListGroup>
  );
}

/** The saved results of one report, in their printed order. Each opens for correction. */
export function ReportResults({ reportId }) {
  const { t } = useTranslation();
  const query = useResults();
  const { editorSheet, openEditor } = useResultEditor();
  const results = (query.data?.results ?? [])
    .filter((result) => result.reportId === reportId)
    .reverse();
  return (
    <QueryState query={query}>
      {() => (
        <>
          {results.length === 0 && <Notice message={t('reports.detail.noResults')} />}
          <ResultGroup
            title={t('reports.sections.markers')}
            results={results.filter(({ markerCode }) => markerCode !== null)}
            onEdit={openEditor}
          />
          <ResultGroup
            title={t('reports.sections.other')}
            footer={t('reports.detail.otherFooter')}
            results={results.filter(({ markerCode }) => markerCode === null)}
            onEdit={openEditor}
          />
          {editorSheet}
        </>
      )}
    </QueryState>
  );
}
