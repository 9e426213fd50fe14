import { useNavigation } from '@react-navigation/native';
import { listReferrals } from '@seedleaf/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Notice, Pressable, Stack, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useAccountValue } from '../../../shared/session';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
import { useResults } from '../queries';
import { useMarkerFormat } from '../useMarkerFormat';

const URGENCY_TONES = { routine: 'info', prompt: 'warning', urgent: 'error' };
const NO_KEYS = [];

const getDismissalKey = ({ id, referral }) => `${id}:${referral.urgency}`;

export function ReferralNotice({ urgency, ...noticeProps }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone={URGENCY_TONES[urgency]}
      icon={Stethoscope}
      title={t(`markers.referrals.${urgency}.title`)}
      message={t(`markers.referrals.${urgency}.message`)}
      {...noticeProps}
    />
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
  });
  const date = formatDate(measuredOn);
  return (
    <Pressable
      label={`${label}, ${date}`}
      onPress={() => navigation.navigate('MarkerDetail', { markerCode })}
      style={styles.link}
    >
      <Stack gap="none" isFlexible>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
      </Stack>
      <Icon icon={ChevronRight} size={18} />
    </Pressable>
  );
}

/**
 * One see-a-doctor notice per urgency among the latest results, most urgent first. The member can
 * dismiss one until a new result raises it again, except where the notices are `isPersistent`.
 */
export function ReferralNotices({ isPersistent }) {
  const [dismissedKeys, setDismissedKeys] = useAccountValue('dismissedReferrals', NO_KEYS);
  const visibleResults = listReferrals(useResults().data?.results ?? []).filter(
    (result) => isPersistent || !dismissedKeys.includes(getDismissalKey(result)),
  );
  const urgencies = new Set(visibleResults.map(({ referral }) => referral.urgency));
  return [...urgencies].map((urgency) => {
    const results = visibleResults.filter(({ referral }) => referral.urgency === urgency);
    const handleDismiss = () =>
      setDismissedKeys([...dismissedKeys, ...results.map(getDismissalKey)]);
    return (
      <ReferralNotice
        key={urgency}
        urgency={urgency}
        onDismiss={isPersistent ? undefined : handleDismiss}
      >
        {results.map((result) => (
          <ReferralLink key={result.id} result={result} />
        ))}
      </ReferralNotice>
    );
  });
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
