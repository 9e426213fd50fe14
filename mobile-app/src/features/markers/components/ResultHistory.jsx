import { needsReview } from '@seedleaf/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useMarkerFormat } from '../useMarkerFormat';
import { ResultRow } from './ResultRow';

export function ResultHistory({ results, onEdit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const { formatValue, formatPrintedValue } = useMarkerFormat();

  function describeTiming({ cyclePhase, cycleDay }) {
    const day = cycleDay && t('markers.history.cycleDay', { cycleDay });
    return [day, t(`markers.phases.${cyclePhase}`)].filter(Boolean).join(' · ');
  }

  function describeReview(result) {
    if (result.correctedFrom) {
      return t('markers.history.corrected', { value: formatPrintedValue(result.correctedFrom) });
    }
    if (result.isReviewerVerified) return t('markers.history.verified');
    return needsReview(result) && t('markers.history.awaitingReview');
  }

  function listNotes(result) {
    const value = formatPrintedValue(result);
    return [
      value !== formatValue(result) && t('markers.detail.printedAs', { value }),
      result.cyclePhase && describeTiming(result),
      describeReview(result),
    ];
  }

  return (
    <ListGroup title={t('markers.history.title')}>
      {results.map((result) => (
        <ResultRow
          key={result.id}
          result={result}
          title={formatDate(result.measuredOn)}
          spokenTitle={t('markers.history.edit', { date: formatDate(result.measuredOn, 'long') })}
          subtitle={result.labName}
          notes={isMasked ? [] : listNotes(result)}
          accessory={<Icon icon={Pencil} size={16} color="textMuted" />}
          onPress={() => onEdit(result)}
        />
      ))}
    </ListGroup>
  );
}
