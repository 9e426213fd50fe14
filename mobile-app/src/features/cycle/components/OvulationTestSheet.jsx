import { ovulationTestWriteSchema } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import {
  FormDateField,
  FormFooter,
  Sheet,
  Text,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useToday } from '../../../shared/session';
import { useCycleWrites } from '../queries';

const formSchema = ovulationTestWriteSchema.pick({ testedOn: true });

export function OvulationTestSheet({ date, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const { saveOvulationTest } = useCycleWrites();
  const form = useSchemaForm(formSchema, { testedOn: date });

  const submitForm = useFormSubmit(form, (test) => {
    saveOvulationTest(test);
    toast.showSuccess(t('cycle.test.saved'));
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('cycle.test.title')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<FormFooter control={form.control} title={t('common.save')} onSubmit={submitForm} />}
    >
      <Text variant="small" color="textSecondary">
        {t('cycle.test.explanation')}
      </Text>
      <FormDateField
        control={form.control}
        name="testedOn"
        label={t('cycle.test.date')}
        maxDate={today}
      />
    </Sheet>
  );
}
