import { useTranslation } from 'react-i18next';
import { Text, usePrivacyMask } from '../../../shared/components';

/** The why of a task or next step, with its evidence grade and source. */
export function Rationale({ item: { why, evidence, source } }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const attribution = [
    evidence && t(`protocol.evidence.${evidence}`),
    source ? t('protocol.why.source', { source }) : t('protocol.why.writtenByReviewer'),
  ];
  return (
    <>
      <Text variant="small" color="textSecondary">
        {isMasked ? t('protocol.hidden') : why}
      </Text>
      {!isMasked && (
        <Text variant="caption" color="textMuted">
          {attribution.filter(Boolean).join(' · ')}
        </Text>
      )}
    </>
  );
}
