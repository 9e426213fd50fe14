import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, useSheetRequest } from '../../../shared/components';
import { usePartnerSummary } from '../../cycle';
import { EndLinkSheet } from '../components/EndLinkSheet';
import { LinkedView } from '../components/LinkedView';
import { LinkSheet } from '../components/LinkSheet';
import { UnlinkedView } from '../components/UnlinkedView';
import { useSeenLinkTime } from '../queries';

const INVITE_POLL_INTERVAL_MS = 3000;

const getPollInterval = ({ state }) => Boolean(state.data?.invite) && INVITE_POLL_INTERVAL_MS;

export function PartnerScreen() {
  const { t } = useTranslation();
  const query = usePartnerSummary({ refetchInterval: getPollInterval });
  const linkSheet = useSheetRequest();
  const endSheet = useSheetRequest();
  const [seenLinkTime, setSeenLinkTime] = useSeenLinkTime();
  const linkedAt = query.data?.linkedAt;

  useEffect(() => {
    if (linkedAt && linkedAt !== seenLinkTime) setSeenLinkTime(linkedAt);
  }, [linkedAt, seenLinkTime, setSeenLinkTime]);

  return (
    <Screen title={t('partner.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(summary) =>
          summary.partner ? (
            <LinkedView summary={summary} onUnlink={() => endSheet.open('unlink')} />
          ) : (
            <UnlinkedView
              summary={summary}
              onInvite={() => linkSheet.open('invite')}
              onJoin={() => linkSheet.open('join')}
              onCancelInvite={() => endSheet.open('cancel')}
            />
          )
        }
      </QueryState>
      {linkSheet.subject && (
        <LinkSheet
          key={linkSheet.key}
          mode={linkSheet.subject}
          shareSettings={query.data.self.shareSettings}
          isVisible={linkSheet.isVisible}
          onClose={linkSheet.close}
        />
      )}
      {endSheet.subject && (
        <EndLinkSheet
          mode={endSheet.subject}
          isVisible={endSheet.isVisible}
          onClose={endSheet.close}
        />
      )}
    </Screen>
  );
}
