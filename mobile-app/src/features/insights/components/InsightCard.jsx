import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chevron, ListRow, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { ComparisonGroups, formatTrendCounts, ResultRow, RowGroup } from '../../markers';

export const FOCUS_STYLE = { icon: Target, tone: 'primary' };

function FocusGroup({ results }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const getAdvice = ({ referral, status, direction }) =>
    referral
      ? t('insights.focusAdvice.referral')
      : t(`insights.focusAdvice.${status}.${direction ?? 'unclear'}`);
  return (
    <RowGroup title={t('insights.focus')} {...FOCUS_STYLE}>
      {results.length === 0 ? (
        <Text variant="small" color="textSecondary" style={styles.noFocus}>
          {t('insights.noFocus')}
        </Text>
      ) : (
        results.map((result) => (
          <ResultRow
            key={result.markerCode}
            result={result}
            notes={[!isMasked && getAdvice(result)]}
          />
        ))
      )}
    </RowGroup>
  );
}

export function InsightCard({ insight, isInitiallyExpanded }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { month, newResultCount, comparisons, focusResults } = insight;
  const headerProps = { title: formatMonth(month), titleVariant: 'h3', style: styles.header };

  if (newResultCount === 0) {
    return (
      <Card padding="none">
        <ListRow
          {...headerProps}
          icon={CalendarDays}
          tone="neutral"
          subtitle={t('insights.noNewData')}
        />
      </Card>
    );
  }
  return (
    <Card padding="none">
      <ListRow
        {...headerProps}
        icon={Lightbulb}
        subtitle={
          formatTrendCounts(t, comparisons) || t('insights.firstResults', { count: newResultCount })
        }
        aria-expanded={isExpanded}
        hasChevron={false}
        right={<Chevron isExpanded={isExpanded} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <ComparisonGroups
            comparisons={comparisons.filter(({ trend }) => trend !== 'unchanged')}
          />
          <FocusGroup results={focusResults} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  noFocus: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
