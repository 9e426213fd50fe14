import { ovulationTestWriteSchema } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormSheet, useSchemaForm, useToast } from '../../../shared/components';
import { useToday } from '../../../shared/session';
import { useCycleWrites } from '../queries';

const formSchema = ovulationTestWriteSchema.pick({ testedOn: true });

export function OvulationTestSheet({ date, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const { saveOvulationTest } = useCycleWrites();
  const form = useSchemaForm(formSchema, { testedOn: date });

  function submitForm(test) {
    saveOvulationTest(test);
    toast.showSuccess(t('cycle.test.saved'));
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('cycle.test.title')}
      description={t('cycle.test.explanation')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <FormDateField
        control={form.control}
        name="testedOn"
        label={t('cycle.test.date')}
        maxDate={today}
      />
    </FormSheet>
  );
}
