import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PrivateText, ProgressBar, Stack, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { ComparisonCard, ComparisonRow, EmptyCell, SIDE_TONES } from './ComparisonCard';

export function TasksComparison({ couple }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isMasked } = usePrivacyMask();

  function renderRate(side) {
    const { name, completionRate, shareSettings } = couple[side];
    if (completionRate === null) {
      const isHidden = side === 'partner' && !shareSettings.shareProtocol;
      return <EmptyCell isHidden={isHidden} message={t('partner.tasks.empty')} />;
    }
    const percent = Math.round(100 * completionRate);
    return (
      <Stack gap="sm" style={styles.rate}>
        <PrivateText variant="h1" align="center" isTabular>
          {formatPercent(percent)}
        </PrivateText>
        {!isMasked && (
          <ProgressBar
            percent={percent}
            tone={SIDE_TONES[side]}
            label={t('partner.tasks.label', { name })}
          />
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {t('partner.tasks.period')}
        </Text>
      </Stack>
    );
  }

  return (
    <ComparisonCard couple={couple} setting="shareProtocol" title={t('partner.tasks.title')}>
      <ComparisonRow couple={couple} renderCell={renderRate} />
    </ComparisonCard>
  );
}

const styles = StyleSheet.create({ rate: { paddingHorizontal: spacing.sm } });
