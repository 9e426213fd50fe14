import { ComposeQuestionScreen } from './screens/ComposeQuestionScreen';
import { QuestionsScreen } from './screens/QuestionsScreen';
import { QuestionThreadScreen } from './screens/QuestionThreadScreen';
import { SpecialistInboxScreen } from './screens/SpecialistInboxScreen';
import { SpecialistQuestionScreen } from './screens/SpecialistQuestionScreen';

export { NewAnswerNotice } from './components/NewAnswerNotice';
export { describeMember } from './describeMember';

export const questionsScreens = {
  Questions: QuestionsScreen,
  ComposeQuestion: ComposeQuestionScreen,
  QuestionThread: QuestionThreadScreen,
};

export const specialistScreens = {
  SpecialistInbox: SpecialistInboxScreen,
  SpecialistQuestion: SpecialistQuestionScreen,
};
