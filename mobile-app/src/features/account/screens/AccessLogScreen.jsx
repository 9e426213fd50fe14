import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Divider,
  EmptyState,
  ListRow,
  Notice,
  QueryState,
  Screen,
  useScreenContentStyle,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { useAccessLog } from '../queries';

const ROLE_ICON_PROPS = {
  reviewer: { icon: ClipboardCheck, tone: 'primary' },
  specialist: { icon: Stethoscope, tone: 'info' },
};

function AccessLogRow({ entry: { staffRole, action, createdAt } }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return (
    <ListRow
      {...ROLE_ICON_PROPS[staffRole]}
      title={t(`account.accessLog.actions.${action}`)}
      subtitle={t('account.accessLog.entryDetails', {
        role: t(`account.roles.${staffRole}`),
        time: formatTimestamp(createdAt),
      })}
      style={styles.row}
    />
  );
}

function AccessLogList() {
  const { t } = useTranslation();
  const query = useAccessLog();
  const summaryProps = {
    icon: ShieldCheck,
    tone: 'success',
    message: t('account.accessLog.message'),
  };
  return (
    <FlatList
      tabIndex={0}
      data={query.data?.entries}
      renderItem={({ item }) => <AccessLogRow entry={item} />}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={useScreenContentStyle()}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <QueryState
          query={query}
          isEmpty={({ entries }) => entries.length === 0}
          empty={<EmptyState {...summaryProps} title={t('account.accessLog.emptyTitle')} />}
        >
          {() => <Notice {...summaryProps} />}
        </QueryState>
      }
    />
  );
}

export function AccessLogScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.accessLog.title')} isScrollable={false}>
      <AccessLogList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xs },
});
