import { useQueryClient } from '@tanstack/react-query';
import { FadeIn, QueryState, Screen, SkeletonCard } from '../../../shared/components';
import { useAccountValue } from '../../../shared/session';
import { VerifyEmailNotice } from '../../account';
import { LatestInsightCard } from '../../insights';
import { HealthRingsCard, ReferralNotices, useResults } from '../../markers';
import { NewPartnerNotice } from '../../partner';
import { NewPlanNotice } from '../../protocol';
import { FirstReportCard } from '../components/FirstReportCard';
import { HomeHeader } from '../components/HomeHeader';
import { Shortcuts } from '../components/Shortcuts';
import { SummaryTiles } from '../components/SummaryTiles';

function HealthOverview() {
  return (
    <QueryState query={useResults()} skeleton={<SkeletonCard lineCount={6} />}>
      {({ results }) => (
        <FadeIn>{results.length > 0 ? <HealthRingsCard /> : <FirstReportCard />}</FadeIn>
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
  return (
    <Screen
      header={<HomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ReferralNotices />
      <NewPlanNotice />
      <NewPartnerNotice />
      <SummaryTiles />
      <HealthOverview />
      <LatestInsightCard />
      {!isEmailNoticeDismissed && (
        <VerifyEmailNotice onDismiss={() => setIsEmailNoticeDismissed(true)} />
      )}
      <Shortcuts />
    </Screen>
  );
}
