import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, Screen } from '../../../shared/components';
import { MAX_WIDE_CONTENT_WIDTH, useIsWideScreen, useTheme } from '../../../shared/theme';
import { QueueList } from '../components/QueueList';
import { ReviewPane } from '../components/ReviewPane';
import { useReviewQueue } from '../queries';

function TwoPaneQueue({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedItem, setSelectedItem] = useState(null);
  const items = query.data?.items ?? [];

  function selectNextItem() {
    const selectedIndex = items.findIndex(({ id }) => id === selectedItem.id);
    const remainingItems = items.filter(({ id }) => id !== selectedItem.id);
    setSelectedItem(remainingItems[selectedIndex] ?? remainingItems[0] ?? null);
  }

  const queueList = (
    <QueueList query={query} selectedId={selectedItem?.id} onSelect={setSelectedItem} />
  );
  if (items.length === 0 && !selectedItem) return queueList;
  return (
    <View style={styles.panes}>
      <View style={[styles.listPane, { borderColor: colors.border }]}>{queueList}</View>
      <View style={styles.detailPane}>
        {selectedItem ? (
          <ReviewPane key={selectedItem.id} item={selectedItem} onClose={selectNextItem} />
        ) : (
          <View style={styles.placeholder}>
            <EmptyState
              icon={ClipboardList}
              title={t('review.queue.noSelectionTitle')}
              message={t('review.queue.noSelectionMessage')}
            />
          </View>
        )}
      </View>
    </View>
  );
}

export function ReviewConsoleScreen({ navigation }) {
  const { t } = useTranslation();
  const isWide = useIsWideScreen();
  const query = useReviewQueue();
  return (
    <Screen
      title={t('review.title')}
      isScrollable={false}
      isWide={isWide}
      headerRight={
        <IconButton
          icon={RefreshCw}
          label={t('review.queue.refresh')}
          isDisabled={query.isFetching}
          onPress={() => query.refetch()}
        />
      }
    >
      {isWide ? (
        <TwoPaneQueue query={query} />
      ) : (
        <QueueList
          query={query}
          onSelect={({ kind, id }) => navigation.navigate('ReviewItem', { kind, id })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_WIDE_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  listPane: { width: 380, borderRightWidth: StyleSheet.hairlineWidth },
  detailPane: { flex: 1 },
  placeholder: { flex: 1, justifyContent: 'center' },
});
