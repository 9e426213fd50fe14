import { INBOX_STATUSES } from '@seedleaf/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SegmentedControl,
} from '../../../shared/components';
import { QuestionCard } from '../components/QuestionCard';
import { describeMember } from '../describeMember';
import { useInbox } from '../queries';

export function SpecialistInboxScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const query = useInbox(status);
  return (
    <Screen
      title={t('questions.inbox.title')}
      onRefresh={query.refetch}
      headerRight={
        <IconButton
          icon={RefreshCw}
          label={t('questions.inbox.refresh')}
          isDisabled={query.isFetching}
          onPress={() => query.refetch()}
        />
      }
    >
      <SegmentedControl
        label={t('questions.inbox.filter')}
        options={INBOX_STATUSES.map((value) => ({
          value,
          label: t(`questions.inbox.${value}.label`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <QueryState
        query={query}
        isEmpty={(questions) => questions.length === 0}
        empty={
          <EmptyState
            icon={Inbox}
            title={t(`questions.inbox.${status}.emptyTitle`)}
            message={t(`questions.inbox.${status}.emptyMessage`)}
          />
        }
      >
        {(questions) =>
          questions.map((question) => (
            <QuestionCard
              key={question.id}
              question={question}
              heading={describeMember(t, question)}
              onPress={() => navigation.navigate('SpecialistQuestion', { questionId: question.id })}
            />
          ))
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="text"
          title={t('questions.inbox.loadMore')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
