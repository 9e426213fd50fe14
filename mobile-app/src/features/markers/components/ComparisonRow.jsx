import { useTranslation } from 'react-i18next';
import { usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useMarkerFormat } from '../useMarkerFormat';
import { ResultRow } from './ResultRow';

/** Shows a comparison's before and after. A change that is not an improvement says why. */
export function ComparisonRow({ comparison }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const { formatTransition, formatSpokenValue } = useMarkerFormat();
  const { previous, latest, trend, reason } = comparison;
  return (
    <ResultRow
      result={latest}
      subtitle={t('markers.comparison.since', { date: formatDate(previous.measuredOn) })}
      value={formatTransition(comparison)}
      spokenValue={t('markers.comparison.transition', {
        before: formatSpokenValue(previous),
        after: formatSpokenValue(latest),
      })}
      notes={[trend === 'changed' && !isMasked && t(`markers.comparison.reasons.${reason}`)]}
    />
  );
}
