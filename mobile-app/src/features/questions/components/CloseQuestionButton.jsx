import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  Notice,
  useDisclosure,
  useToast,
} from '../../../shared/components';
import { useCloseQuestion } from '../queries';

export function CloseQuestionButton({ question, hasUnsentAnswer, onClosed }) {
  const { t } = useTranslation();
  const toast = useToast();
  const sheet = useDisclosure();
  const closeQuestion = useCloseQuestion(question.id);
  const isAnswered = question.answers.length > 0;

  async function handleConfirm() {
    await closeQuestion.mutateAsync();
    toast.showSuccess(t('questions.close.done'));
    sheet.close();
    onClosed();
  }

  return (
    <>
      <Button variant="secondary" title={t('questions.close.action')} onPress={sheet.open} />
      <ConfirmationSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onConfirm={handleConfirm}
        icon={Archive}
        tone={isAnswered ? 'primary' : 'error'}
        title={isAnswered ? t('questions.close.title') : t('questions.close.unansweredTitle')}
        message={t('questions.close.message')}
        confirmLabel={t('questions.close.confirm')}
      >
        {hasUnsentAnswer && <Notice tone="warning" message={t('questions.close.unsentAnswer')} />}
      </ConfirmationSheet>
    </>
  );
}
