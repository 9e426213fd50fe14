import { useFocusEffect } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  DisclaimerBanner,
  EmptyState,
  QueryState,
  Screen,
} from '../../../shared/components';
import { ReferralNotices, UploadPrompt } from '../../markers';
import { ActivePlan } from '../components/ActivePlan';
import { useRefreshProtocol, useTodayProtocol } from '../queries';

function NoPlan() {
  const { t } = useTranslation();
  return (
    <UploadPrompt
      icon={ListChecks}
      title={t('protocol.empty.title')}
      message={t('protocol.empty.message')}
    />
  );
}

function PlanInReview() {
  const { t } = useTranslation();
  return (
    <>
      <ReferralNotices isPersistent />
      <EmptyState
        icon={Hourglass}
        title={t('protocol.inReview.title')}
        message={t('protocol.inReview.message')}
      />
    </>
  );
}

const STATE_COMPONENTS = { empty: NoPlan, in_review: PlanInReview, active: ActivePlan };

// The query is read below the screen's frame, so that a check does not redraw the frame.
function ProtocolContent({ scrollRef }) {
  return (
    <QueryState query={useTodayProtocol()}>
      {(protocol) => {
        const StateComponent = STATE_COMPONENTS[protocol.protocolState];
        return <StateComponent protocol={protocol} scrollRef={scrollRef} />;
      }}
    </QueryState>
  );
}

export function ProtocolScreen({ navigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const refreshProtocol = useRefreshProtocol();
  // A suspension or an approval must not wait for the cached response to go stale.
  useFocusEffect(
    useCallback(() => {
      refreshProtocol();
    }, [refreshProtocol]),
  );
  return (
    <Screen title={t('protocol.title')} onRefresh={refreshProtocol} scrollRef={scrollRef}>
      <DisclaimerBanner />
      <ProtocolContent scrollRef={scrollRef} />
      <ActionRow
        icon={HeartPulse}
        tone="rose"
        title={t('protocol.profile.title')}
        subtitle={t('protocol.profile.invitation')}
        onPress={() => navigation.navigate('HealthProfile')}
      />
    </Screen>
  );
}
