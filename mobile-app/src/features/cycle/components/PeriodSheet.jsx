import { addDays, periodDatesSchema } from '@seedleaf/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  FormDateField,
  FormFooter,
  Sheet,
  useDisclosure,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useToday } from '../../../shared/session';
import { SAME_PERIOD_DAYS } from '../nearbyEntries';
import { useCycleWrites } from '../queries';

/** Edits `entry`, or logs a new period when it has no `id`. The start defaults to today. */
export function PeriodSheet({ entry, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const deletionSheet = useDisclosure();
  const { savePeriod, deletePeriod } = useCycleWrites();
  const { id, periodStart = today, periodEnd = null } = entry;
  const form = useSchemaForm(periodDatesSchema, { periodStart, periodEnd });
  const chosenStart = useWatch({ control: form.control, name: 'periodStart' }) ?? undefined;
  const shortcuts = [
    { label: t('common.today'), value: today },
    { label: t('common.yesterday'), value: addDays(today, -1) },
  ];

  const submitForm = useFormSubmit(form, (dates) => {
    savePeriod({ id, ...dates });
    toast.showSuccess(t('cycle.period.saved'));
    onClose();
  });

  function handleDelete() {
    deletePeriod(id);
    toast.showInfo(t('cycle.period.deleted'));
    deletionSheet.close();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={id ? t('cycle.period.editTitle') : t('cycle.logPeriod')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<FormFooter control={form.control} title={t('common.save')} onSubmit={submitForm} />}
    >
      <FormDateField
        control={form.control}
        name="periodStart"
        label={t('cycle.period.firstDay')}
        maxDate={today}
        shortcuts={id ? [] : shortcuts}
      />
      <FormDateField
        control={form.control}
        name="periodEnd"
        label={t('cycle.period.lastDay')}
        hint={t('cycle.period.lastDayHint')}
        minDate={chosenStart}
        maxDate={today}
        initialDate={chosenStart}
        shortcuts={id && chosenStart >= addDays(today, -SAME_PERIOD_DAYS) ? shortcuts : []}
        isClearable
      />
      {id && (
        <Button
          variant="text"
          icon={Trash}
          title={t('cycle.period.delete')}
          onPress={deletionSheet.open}
        />
      )}
      <ConfirmationSheet
        isVisible={deletionSheet.isVisible}
        onClose={deletionSheet.close}
        onConfirm={handleDelete}
        icon={Trash}
        title={t('cycle.period.deleteTitle')}
        message={t('cycle.period.deleteMessage')}
        confirmLabel={t('common.delete')}
      />
    </Sheet>
  );
}
