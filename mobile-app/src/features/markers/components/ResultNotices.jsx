import { listResultNotes } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { Notice, usePrivacyMask } from '../../../shared/components';
import { useMarkerFormat } from '../useMarkerFormat';
import { ReferralNotice } from './ReferralNotices';

const CODES_RESOLVED_BY_EDITING = [
  'unknown_unit',
  'implausible_value',
  'range_unclear',
  'unknown_range_unit',
  'unknown_phase',
];
const WARNING_CODES = ['unknown_unit', 'implausible_value'];

/** Everything that qualifies a marker's latest `result`: a referral, a correction, flags, notes. */
export function ResultNotices({ result, referral, results, onEdit }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const { formatPrintedValue } = useMarkerFormat();
  const editAction = { label: t('markers.detail.editResult'), onPress: () => onEdit(result) };
  const noteCodes = isMasked ? [] : listResultNotes(result, results);
  // The note on an unknown phase already explains why no single printed range applies.
  const flags = result.scoringFlags.filter(
    (flag) => flag !== 'range_unclear' || result.cyclePhase !== 'unknown',
  );

  const renderNotice = (code, message) => (
    <Notice
      key={code}
      tone={WARNING_CODES.includes(code) ? 'warning' : 'info'}
      message={message}
      action={CODES_RESOLVED_BY_EDITING.includes(code) ? editAction : undefined}
    />
  );

  return (
    <>
      {referral && <ReferralNotice urgency={referral.urgency} />}
      {result.correctedFrom &&
        renderNotice(
          'corrected',
          t('markers.detail.correction', {
            before: formatPrintedValue(result.correctedFrom),
            after: formatPrintedValue(result),
          }),
        )}
      {flags.map((flag) => renderNotice(flag, t(`markers.scoringFlags.${flag}`)))}
      {noteCodes.map((code) => renderNotice(code, t(`markers.notes.${code}`)))}
    </>
  );
}
