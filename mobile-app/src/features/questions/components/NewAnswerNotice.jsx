import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useQuestions } from '../queries';

export function NewAnswerNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: questions = [] } = useQuestions();
  const unreadQuestions = questions.filter(({ hasUnreadAnswer }) => hasUnreadAnswer);
  const count = unreadQuestions.length;
  if (count === 0) return null;

  function openAnswers() {
    if (count > 1) navigation.navigate('Questions');
    else navigation.navigate('QuestionThread', { questionId: unreadQuestions[0].id });
  }

  return (
    <Notice
      tone="primary"
      icon={Stethoscope}
      title={t('questions.notice.title', { count })}
      action={{ label: t('questions.notice.action', { count }), onPress: openAnswers }}
    />
  );
}
