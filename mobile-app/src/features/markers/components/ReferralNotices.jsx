import { useNavigation } from '@react-navigation/native';
import { listReferrals } from '@seedleaf/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Notice, Pressable, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
import { useResults } from '../queries';
import { useMarkerFormat } from '../useMarkerFormat';

const URGENCY_TONES = { routine: 'info', prompt: 'warning', urgent: 'error' };

export function ReferralNotice({ urgency, children }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={URGENCY_TONES[urgency]}
      icon={Stethoscope}
      title={t(`markers.referrals.${urgency}.title`)}
      message={t(`markers.referrals.${urgency}.message`)}
    >
      {children}
    </Notice>
  );
}

function ReferralLink({ result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const { getName, formatValue } = useMarkerFormat();
  const { markerCode, measuredOn, referral } = result;
  const label = t(`markers.referrals.results.${isMasked ? 'masked' : referral.direction}`, {
    name: getName(result),
    value: formatValue(result),
    date: formatDate(measuredOn),
  });
  return (
    <Pressable
      label={label}
      onPress={() => navigation.navigate('MarkerDetail', { markerCode })}
      style={styles.link}
    >
      <Text variant="label" isFlexible>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}

/** One see-a-doctor notice per urgency among the latest results, most urgent first. */
export function ReferralNotices() {
  const results = listReferrals(useResults().data?.results ?? []);
  const urgencies = new Set(results.map(({ referral }) => referral.urgency));
  return [...urgencies].map((urgency) => (
    <ReferralNotice key={urgency} urgency={urgency}>
      {results
        .filter(({ referral }) => referral.urgency === urgency)
        .map((result) => (
          <ReferralLink key={result.id} result={result} />
        ))}
    </ReferralNotice>
  ));
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
