import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useAccessLog } from '../queries';

const ROLE_ICON_PROPS = {
  reviewer: { icon: ClipboardCheck, tone: 'primary' },
  specialist: { icon: Stethoscope, tone: 'info' },
};

export function AccessLogScreen() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const query = useAccessLog();
  const message = t('account.accessLog.message');
  return (
    <Screen title={t('account.accessLog.title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={({ entries }) => entries.length === 0}
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t('account.accessLog.emptyTitle')}
            message={message}
          />
        }
      >
        {({ entries }) => (
          <>
            <Text color="textSecondary">{message}</Text>
            <ListGroup>
              {entries.map(({ id, staffRole, action, createdAt }) => (
                <ListRow
                  key={id}
                  {...ROLE_ICON_PROPS[staffRole]}
                  title={t(`account.accessLog.actions.${action}`)}
                  subtitle={t('account.accessLog.entryDetails', {
                    role: t(`account.roles.${staffRole}`),
                    time: formatTimestamp(createdAt),
                  })}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
