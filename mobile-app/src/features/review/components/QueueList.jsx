import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  QueryState,
  Text,
  useScreenContentStyle,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { QueueRow } from './QueueRow';

export function QueueList({ query, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const contentStyle = useScreenContentStyle();
  const { items = [], totalCount } = query.data ?? {};
  const loadNextPage = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      data={items}
      contentContainerStyle={[contentStyle, styles.content]}
      renderItem={({ item }) => (
        <QueueRow item={item} isSelected={item.id === selectedId} onPress={() => onSelect(item)} />
      )}
      onEndReached={() => !query.isFetchNextPageError && loadNextPage()}
      ListHeaderComponent={
        items.length > 0 ? (
          <Text variant="small" color="textSecondary">
            {t('review.queue.summary', { total: formatNumber(totalCount) })}
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={CheckCheck}
              tone="success"
              title={t('review.queue.emptyTitle')}
              message={t('review.queue.emptyMessage')}
            />
          )}
        </QueryState>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            title={t('review.queue.loadMore')}
            isBusy={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
