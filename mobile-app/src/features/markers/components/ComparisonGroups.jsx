import { MARKER_STATUSES } from '@seedleaf/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Equal from 'lucide-react-native/icons/equal';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { usePrivacyMask } from '../../../shared/components';
import { ComparisonRow } from './ComparisonRow';
import { RowGroup } from './RowGroup';

export const TREND_STYLES = {
  improved: { icon: Sprout, tone: 'success' },
  changed: { icon: ArrowUpDown, tone: 'info' },
  unchanged: { icon: Equal, tone: 'neutral' },
};

const getStatusRank = ({ latest }) => MARKER_STATUSES.indexOf(latest.status);

/** Within a trend, results that need attention come first, unless privacy mode hides statuses. */
export function ComparisonGroups({ comparisons }) {
  const { isMasked } = usePrivacyMask();
  const { t } = useTranslation();
  return Object.entries(TREND_STYLES).map(([trend, trendStyle]) => (
    <RowGroup key={trend} title={t(`markers.comparison.trends.${trend}`)} {...trendStyle}>
      {comparisons
        .filter((comparison) => comparison.trend === trend)
        .sort((a, b) => (isMasked ? 0 : getStatusRank(a) - getStatusRank(b)))
        .map((comparison) => (
          <ComparisonRow key={comparison.markerCode} comparison={comparison} />
        ))}
    </RowGroup>
  ));
}

/** Words the trend counts of `comparisons`, as in "3 improved, 1 changed". */
export function formatTrendCounts(t, comparisons) {
  return Object.keys(TREND_STYLES)
    .map((trend) => [trend, comparisons.filter((item) => item.trend === trend).length])
    .filter(([, trendCount]) => trendCount > 0)
    .map(([trend, trendCount]) => t(`markers.comparison.counts.${trend}`, { trendCount }))
    .join(', ');
}
