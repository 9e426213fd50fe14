import {
  convertForDisplay,
  getDisplayUnit,
  getDisplayValue,
  getMarker,
  removeFloatError,
} from '@seedleaf/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivacyMask } from '../../shared/components';
import { useFormatters } from '../../shared/i18n';
import { useUser } from '../../shared/session';

function createMarkerFormat({ t, formatNumber, maskText, maskLabel, unitSystem }) {
  // Grouping would print "1,250", which the app itself treats as ambiguous.
  const formatFigure = (value) => formatNumber(value, { useGrouping: false });
  const appendUnit = (text, unit) =>
    unit ? `${text}${unit === '%' ? '' : '\u00a0'}${unit}` : text;
  const formatReading = ({ value, comparator, unit }) =>
    appendUnit(`${comparator ?? ''}${formatFigure(value)}`, unit);
  const formatDisplayValue = (result) => formatReading(getDisplayValue(result, unitSystem));

  function formatPrintedRange({ low = null, high = null }, unit) {
    if (low === null && high === null) return '';
    if (low === null)
      return appendUnit(t('markers.range.upTo', { high: formatFigure(high) }), unit);
    if (high === null) {
      return t('markers.range.atLeast', { low: appendUnit(formatFigure(low), unit) });
    }
    return appendUnit(`${formatFigure(low)}–${formatFigure(high)}`, unit);
  }

  return {
    getName: ({ markerCode, printedName }) => getMarker(markerCode)?.name ?? printedName,
    getCategoryLabel: (category) => t(`markers.categories.${category}`),
    getStatusLabel: (status) => maskLabel(t(`markers.statuses.${status ?? 'unscored'}`)),
    formatFigure,
    formatValue: (result) => maskText(formatDisplayValue(result)),
    formatSpokenValue: (result) => maskLabel(formatDisplayValue(result)),
    formatPrintedValue: (row) => maskText(formatReading(row)),
    formatPrintedRange,

    formatRange(markerCode, { low, high }) {
      const convertBound = (bound) => convertForDisplay(markerCode, bound, unitSystem);
      const range = { low: convertBound(low), high: convertBound(high) };
      return formatPrintedRange(range, getDisplayUnit(markerCode, unitSystem));
    },

    formatTransition({ previous, latest }) {
      const before = formatReading({ ...getDisplayValue(previous, unitSystem), unit: null });
      return maskText(`${before} → ${formatDisplayValue(latest)}`);
    },

    /** Subtracts the displayed values, so that the figures on screen add up. */
    formatChange({ previous, latest }) {
      const [before, after] = [previous, latest].map((item) => getDisplayValue(item, unitSystem));
      const value = removeFloatError(Math.abs(after.value - before.value));
      if (value === 0 || before.comparator || after.comparator) return null;
      return maskText(formatReading({ value, unit: after.unit }));
    },
  };
}

/** Formatters in the member's units and locale. Privacy mode masks every value and status. */
export function useMarkerFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { maskText, maskLabel } = usePrivacyMask();
  const { unitSystem } = useUser();
  return useMemo(
    () => createMarkerFormat({ t, formatNumber, maskText, maskLabel, unitSystem }),
    [t, formatNumber, maskText, maskLabel, unitSystem],
  );
}
