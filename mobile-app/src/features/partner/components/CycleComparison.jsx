import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, PrivateText, Stack, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { ComparisonCard, ComparisonRow, EmptyCell } from './ComparisonCard';

function DateFigure({ label, startDate, endDate }) {
  const { formatDateRange } = useFormatters();
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
      <PrivateText variant="label" align="center">
        {formatDateRange(startDate, endDate)}
      </PrivateText>
    </View>
  );
}

function CycleCell({ member: { sexAtBirth, cycle } }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  if (sexAtBirth !== 'female') return <EmptyCell message={t('partner.cycle.notApplicable')} />;
  if (!cycle) return <EmptyCell isHidden />;
  if (cycle.entries.length === 0) return <EmptyCell message={t('cycle.shared.emptyTitle')} />;
  const { prediction } = cycle;
  if (!prediction)
    return <EmptyCell message={isMasked ? t('common.hiddenLabel') : t('cycle.headline.paused')} />;
  return (
    <Stack gap="sm">
      <DateFigure
        label={t('cycle.marks.fertile')}
        startDate={prediction.fertileWindowStart}
        endDate={prediction.fertileWindowEnd}
      />
      <DateFigure
        label={t('cycle.marks.expectedRange')}
        startDate={prediction.nextPeriodStartMin}
        endDate={prediction.nextPeriodStartMax}
      />
    </Stack>
  );
}

export function CycleComparison({ couple }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { self, partner } = couple;
  return (
    <ComparisonCard couple={couple} setting="shareCycle" title={t('cycle.title')}>
      <ComparisonRow couple={couple} renderCell={(side) => <CycleCell member={couple[side]} />} />
      {[self, partner].some(({ cycle }) => cycle?.prediction) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('cycle.estimates.notContraception')}
        </Text>
      )}
      {partner.cycle && (
        <Button
          variant="secondary"
          title={t('partner.cycle.openCalendar', { name: partner.name })}
          onPress={() => navigation.navigate('PartnerCycle')}
        />
      )}
    </ComparisonCard>
  );
}
