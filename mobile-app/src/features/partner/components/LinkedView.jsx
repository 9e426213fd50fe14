import { getToday } from '@seedleaf/domain';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { FadeIn, ListGroup, ListRow } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { CoupleCard } from './CoupleCard';
import { CycleComparison } from './CycleComparison';
import { MarkersComparison } from './MarkersComparison';
import { RingsComparison } from './RingsComparison';
import { ShareSettingsGroup } from './ShareSettingsGroup';
import { TasksComparison } from './TasksComparison';

export function LinkedView({ summary: { self, partner, linkedAt }, onUnlink }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useUser();
  const couple = {
    self: { ...self, name: t('partner.you') },
    partner: { ...partner, name: partner.displayName ?? t('partner.title') },
  };
  const hasCycle = [self, partner].some(({ sexAtBirth }) => sexAtBirth === 'female');
  const comparisons = [
    RingsComparison,
    TasksComparison,
    hasCycle && CycleComparison,
    MarkersComparison,
  ];

  return (
    <>
      <CoupleCard
        self={self}
        partner={partner}
        title={t('partner.linked.title', { name: couple.partner.name })}
        message={t('partner.linked.since', {
          date: formatDate(getToday(new Date(linkedAt), timeZone), 'long'),
        })}
      />
      {comparisons.filter(Boolean).map((Comparison, index) => (
        <FadeIn key={index} index={index}>
          <Comparison couple={couple} />
        </FadeIn>
      ))}
      <ShareSettingsGroup />
      <ListGroup>
        <ListRow
          isDestructive
          icon={Unlink}
          title={t('partner.unlink.action')}
          hasChevron={false}
          onPress={onUnlink}
        />
      </ListGroup>
    </>
  );
}
