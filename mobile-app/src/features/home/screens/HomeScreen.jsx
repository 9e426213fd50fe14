import { useQueryClient } from '@tanstack/react-query';
import { FadeIn, QueryState, Screen, SkeletonCard } from '../../../shared/components';
import { useAccountValue } from '../../../shared/session';
import { VerifyEmailNotice } from '../../account';
import { LatestInsightCard } from '../../insights';
import { HealthRingsCard, ReferralNotices, useResults } from '../../markers';
import { NewPartnerNotice } from '../../partner';
import { NextTestCard } from '../../planner';
import { NewPlanNotice } from '../../protocol';
import { NewAnswerNotice } from '../../questions';
import { PendingReportsCard } from '../../reports';
import { FirstReportCard } from '../components/FirstReportCard';
import { HomeHeader } from '../components/HomeHeader';
import { Shortcuts } from '../components/Shortcuts';
import { SummaryTiles } from '../components/SummaryTiles';

function HealthOverview({ onRetry }) {
  const { data, error } = useResults();
  return (
    <QueryState
      query={{ data, error, refetch: onRetry }}
      skeleton={<SkeletonCard lineCount={6} />}
      isEmpty={({ results }) => results.length === 0}
      empty={<FirstReportCard />}
    >
      {() => (
        <FadeIn>
          <HealthRingsCard />
        </FadeIn>
      )}
    </QueryState>
  );
}

export function HomeScreen() {
  const queryClient = useQueryClient();
  const [isEmailNoticeDismissed, setIsEmailNoticeDismissed] = useAccountValue(
    'isEmailNoticeDismissed',
    false,
  );
  const refetchAll = () => queryClient.refetchQueries({ type: 'active' });
  return (
    <Screen header={<HomeHeader />} onRefresh={refetchAll}>
      <ReferralNotices />
      <PendingReportsCard />
      <NewPlanNotice />
      <NewAnswerNotice />
      <NewPartnerNotice />
      <SummaryTiles />
      <HealthOverview onRetry={refetchAll} />
      <LatestInsightCard />
      <NextTestCard />
      {!isEmailNoticeDismissed && (
        <VerifyEmailNotice onDismiss={() => setIsEmailNoticeDismissed(true)} />
      )}
      <Shortcuts />
    </Screen>
  );
}
