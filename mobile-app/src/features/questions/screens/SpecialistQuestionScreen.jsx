import { MAX_ANSWER_LENGTH, newAnswerSchema } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  Columns,
  FormError,
  FormTextField,
  QueryState,
  Screen,
  useDiscardGuard,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { CloseQuestionButton } from '../components/CloseQuestionButton';
import { Thread } from '../components/Thread';
import { describeMember } from '../describeMember';
import { useAnswerQuestion, useInboxQuestion } from '../queries';

export function SpecialistQuestionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { questionId } = route.params;
  const query = useInboxQuestion(questionId);
  const answerQuestion = useAnswerQuestion(questionId);
  const form = useSchemaForm(newAnswerSchema, { body: '' });
  const { isDirty, isSubmitting } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const question = query.data;

  const submitAnswer = useFormSubmit(form, async ({ body }) => {
    await answerQuestion.mutateAsync({ body, seenAnswerCount: question.answers.length });
    toast.showSuccess(t('questions.answer.sent'));
    Keyboard.dismiss();
    form.reset();
  });

  function leaveQuestion() {
    allowLeaving();
    navigation.goBack();
  }

  const footer = question && (
    <>
      <FormError control={form.control} />
      <Columns>
        <CloseQuestionButton
          question={question}
          hasUnsentAnswer={isDirty}
          onClosed={leaveQuestion}
        />
        <Button title={t('questions.answer.send')} isBusy={isSubmitting} onPress={submitAnswer} />
      </Columns>
    </>
  );

  return (
    <Screen
      title={question ? describeMember(t, question) : t('questions.answer.title')}
      footer={footer}
    >
      <QueryState query={query}>
        {({ answers }) => (
          <>
            <Thread question={question} />
            <FormTextField
              control={form.control}
              name="body"
              label={
                answers.length > 0
                  ? t('questions.answer.followUpLabel')
                  : t('questions.answer.label')
              }
              hint={t('questions.answer.hint')}
              isMultiline
              counterLimit={MAX_ANSWER_LENGTH}
              // An empty field is an error only on sending: the specialist may be about to close.
              onBlur={undefined}
            />
          </>
        )}
      </QueryState>
      {discardSheet}
    </Screen>
  );
}
