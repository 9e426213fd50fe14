import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Stack } from '../layout/Stack';
import { EmptyState } from './EmptyState';
import { getErrorMessage } from './getErrorMessage';
import { SkeletonCard } from './Skeleton';

const defaultSkeleton = (
  <Stack>
    <SkeletonCard />
    <SkeletonCard lineCount={2} />
  </Stack>
);

function QueryError({ query }) {
  const { t } = useTranslation();
  const action = {
    label: t('common.retry'),
    onPress: () => query.refetch(),
  };
  return query.error.isOffline ? (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('common.offline')}
      message={t('common.offlineMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('common.loadErrorTitle')}
      message={getErrorMessage(query.error)}
      action={action}
    />
  );
}

/** Renders `children(data)`, even from the cache after a failed refetch, or the state that applies. */
export function QueryState({ query, skeleton = defaultSkeleton, isEmpty, empty, children }) {
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  return query.error ? <QueryError query={query} /> : skeleton;
}
