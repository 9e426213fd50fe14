import { getMarker, isSemenMarker } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../shared/i18n';
import { useToday } from '../../shared/session';

/** Unmasked texts for an item of the test plan. */
export function useVisitFormat() {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatList } = useFormatters();
  const today = useToday();

  function formatNames(markerCodes) {
    const getName = (code) =>
      isSemenMarker(code) ? t('planner.semenAnalysis') : getMarker(code).name;
    return formatList([...new Set(markerCodes.map(getName))]);
  }

  function formatWindow({ owner, collectionWindowStart: start, collectionWindowEnd: end }) {
    if (!start) {
      return owner === 'self' ? t('planner.window.undated') : t('planner.window.undatedPartner');
    }
    if (start === end) return start === today ? t('common.today') : formatDate(start, 'weekday');
    if (start > today) return formatDateRange(start, end);
    return t('planner.window.open', { date: formatDate(end, 'short') });
  }

  /** One `{ reason, markerCodes }` for each group of tests that are listed for the same reason. */
  function listReasons({ tests }) {
    const formatReason = ({ reason, lastMeasuredOn }) =>
      t(`planner.reasons.${reason}`, { date: lastMeasuredOn && formatDate(lastMeasuredOn) });
    return [...new Set(tests.map(formatReason))].map((reason) => {
      const group = tests.filter((test) => formatReason(test) === reason);
      return { reason, markerCodes: group.map(({ markerCode }) => markerCode) };
    });
  }

  return { formatNames, formatWindow, listReasons };
}
