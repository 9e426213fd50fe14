import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '@seedleaf/domain';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useToday } from '../../../shared/session';
import { usePartnerSummary } from '../../cycle';
import { useSeenLinkTime } from '../queries';

// The seen flag is kept per device, so without a limit an old link would be news on a new phone.
const MAX_LINK_AGE_DAYS = 14;

/** Tells an inviter who joined, until they have opened the Partner screen. */
export function NewPartnerNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [seenLinkTime] = useSeenLinkTime();
  const { partner, linkedAt } = usePartnerSummary().data ?? {};
  if (!partner || linkedAt === seenLinkTime) return null;
  if (countDaysBetween(linkedAt.slice(0, 10), today) > MAX_LINK_AGE_DAYS) return null;
  return (
    <Notice
      tone="rose"
      icon={Heart}
      message={t('partner.linked.notice', { name: partner.displayName ?? t('partner.title') })}
      action={{ label: t('partner.linked.open'), onPress: () => navigation.navigate('Partner') }}
    />
  );
}
