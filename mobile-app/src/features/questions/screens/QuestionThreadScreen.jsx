import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  QueryState,
  Screen,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { Thread } from '../components/Thread';
import { useMarkAnswersRead, useQuestions } from '../queries';

function MemberThread({ question, onAskAgain }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const { mutate: markAnswersRead } = useMarkAnswersRead(question.id);
  const answerCount = question.answers.length;
  const showsUnreadAnswer = question.hasUnreadAnswer && !isMasked;

  useEffect(() => {
    if (showsUnreadAnswer) markAnswersRead(answerCount);
  }, [showsUnreadAnswer, answerCount, markAnswersRead]);

  return (
    <>
      <Thread question={question} isOwn />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`questions.thread.notes.${answerCount > 0 ? 'answered' : question.status}`)}
      </Text>
      {question.status !== 'open' && (
        <Button variant="secondary" title={t('questions.thread.askAgain')} onPress={onAskAgain} />
      )}
    </>
  );
}

export function QuestionThreadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useQuestions();
  const question = query.data?.find(({ id }) => id === route.params.questionId);
  return (
    <Screen title={t('questions.thread.title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={() => !question}
        empty={<Notice message={t('questions.thread.notFound')} />}
      >
        {() => (
          <MemberThread
            question={question}
            onAskAgain={() => navigation.navigate('ComposeQuestion')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
