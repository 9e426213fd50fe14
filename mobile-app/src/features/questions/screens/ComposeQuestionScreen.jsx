import { getLatestResults, MAX_QUESTION_LENGTH, newQuestionSchema } from '@seedleaf/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceChips,
  FormFooter,
  FormTextField,
  Notice,
  Screen,
  useDiscardGuard,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useMarkerFormat, useResults } from '../../markers';
import { SnapshotList } from '../components/SnapshotList';
import { useAskQuestion } from '../queries';

/** The optional param `markerCode` starts with that marker attached, if it has a scored result. */
export function ComposeQuestionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { getName } = useMarkerFormat();
  const toast = useToast();
  const askQuestion = useAskQuestion();
  const latestResults = getLatestResults(useResults().data?.results ?? []);
  const form = useSchemaForm(newQuestionSchema, {
    body: '',
    attachedMarkerCodes: [route.params?.markerCode].filter(Boolean),
  });
  const { control } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const selectedCodes = useWatch({ control, name: 'attachedMarkerCodes' });
  const attachedResults = latestResults.filter(({ markerCode }) =>
    selectedCodes.includes(markerCode),
  );

  const submitQuestion = useFormSubmit(form, async ({ body }) => {
    const attachedMarkerCodes = attachedResults.map(({ markerCode }) => markerCode);
    const { id } = await askQuestion.mutateAsync({ body, attachedMarkerCodes });
    toast.showSuccess(t('questions.compose.sent'));
    allowLeaving();
    navigation.replace('QuestionThread', { questionId: id });
  });

  return (
    <Screen
      title={t('questions.compose.title')}
      footer={
        <FormFooter
          control={control}
          title={t('questions.compose.send')}
          onSubmit={submitQuestion}
        />
      }
    >
      <Notice
        tone="warning"
        icon={Siren}
        title={t('questions.compose.emergencyTitle')}
        message={t('questions.compose.emergencyMessage')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('questions.compose.label')}
        placeholder={t('questions.compose.placeholder')}
        isMultiline
        counterLimit={MAX_QUESTION_LENGTH}
      />
      <Notice tone="neutral" icon={ShieldCheck} message={t('questions.compose.privacy')} />
      {latestResults.length > 0 && (
        <FormChoiceChips
          control={control}
          name="attachedMarkerCodes"
          label={t('questions.compose.attach')}
          isMultiple
          options={latestResults.map((result) => ({
            value: result.markerCode,
            label: getName(result),
          }))}
        />
      )}
      <SnapshotList snapshots={attachedResults} footer={t('questions.compose.snapshotHint')} />
      {discardSheet}
    </Screen>
  );
}
