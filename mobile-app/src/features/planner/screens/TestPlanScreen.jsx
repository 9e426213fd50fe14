import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  DisclaimerBanner,
  EmptyState,
  FadeIn,
  Notice,
  PrivacyGate,
  QueryState,
  Screen,
  Section,
  Stack,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { DismissedGroup } from '../components/DismissedGroup';
import { VisitCard } from '../components/VisitCard';
import { selectItems, useTestPlan } from '../queries';

function VisitSection({ title, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Stack>
        {items.map((item, index) => (
          <FadeIn key={item.markerCodes[0]} index={index}>
            <VisitCard item={item} />
          </FadeIn>
        ))}
      </Stack>
    </Section>
  );
}

function ActivePlan({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMasked } = usePrivacyMask();
  const ownItems = selectItems(plan, 'self');
  return (
    <>
      <PrivacyGate />
      {plan.evaluationReason && !isMasked && (
        <Notice
          icon={Stethoscope}
          title={t('planner.evaluation.title')}
          message={t(`planner.evaluation.${plan.evaluationReason}`)}
        />
      )}
      {ownItems.length > 0 ? (
        <Text color="textSecondary">{t('planner.intro')}</Text>
      ) : (
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title={t('planner.empty.title')}
          message={t('planner.empty.message')}
        />
      )}
      <VisitSection title={t('planner.ownVisits')} items={ownItems} />
      <VisitSection
        title={t('planner.partnerVisits', { name: plan.partnerName })}
        items={selectItems(plan, 'partner')}
      />
      <DismissedGroup items={plan.dismissedItems} />
      <ActionRow
        icon={ClipboardList}
        title={t('planner.summary.title')}
        subtitle={t('planner.summary.linkSubtitle')}
        onPress={() => navigation.navigate('VisitSummary')}
      />
      <DisclaimerBanner />
    </>
  );
}

export function TestPlanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Always stale, so that a partner's withdrawn access shows on the next focus.
  const query = useTestPlan({ staleTime: 0 });
  const pausedState = (
    <EmptyState
      icon={CirclePause}
      title={t('planner.paused.title')}
      message={t('planner.paused.message')}
      action={{
        label: t('planner.paused.action'),
        onPress: () => navigation.navigate('HealthProfile'),
      }}
    />
  );
  return (
    <Screen title={t('planner.title')} onRefresh={query.refetch}>
      <QueryState query={query} isEmpty={({ isPaused }) => isPaused} empty={pausedState}>
        {(plan) => <ActivePlan plan={plan} />}
      </QueryState>
    </Screen>
  );
}
