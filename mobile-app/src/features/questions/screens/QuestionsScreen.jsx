import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Screen } from '../../../shared/components';
import { QuestionCard } from '../components/QuestionCard';
import { useQuestions } from '../queries';

export function QuestionsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQuestions();
  return (
    <Screen
      title={t('questions.list.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon={Plus}
          title={t('questions.list.ask')}
          onPress={() => navigation.navigate('ComposeQuestion')}
        />
      }
    >
      <QueryState
        query={query}
        isEmpty={(questions) => questions.length === 0}
        empty={
          <EmptyState
            icon={Stethoscope}
            title={t('questions.list.emptyTitle')}
            message={t('questions.list.emptyMessage')}
          />
        }
      >
        {(questions) =>
          questions.map((question) => (
            <QuestionCard
              key={question.id}
              question={question}
              onPress={() => navigation.navigate('QuestionThread', { questionId: question.id })}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
