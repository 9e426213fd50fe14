import { addDays, periodDatesSchema } from '@seedleaf/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  FormDateField,
  FormSheet,
  PrivacyGate,
  useDisclosure,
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
  const FieldContainer = id ? PrivacyGate : Fragment;

  function submitForm(dates) {
    savePeriod({ id, ...dates });
    toast.showSuccess(t('cycle.period.saved'));
    onClose();
  }

  function handleDelete() {
    deletePeriod(id);
    toast.showInfo(t('cycle.period.deleted'));
    deletionSheet.close();
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={id ? t('cycle.period.editTitle') : t('cycle.logPeriod')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
    >
      <FieldContainer>
        <FormDateField
          control={form.control}
          name="periodStart"
          label={t('cycle.period.firstDay')}
          maxDate={today}
          hasShortcuts={!id}
        />
        <FormDateField
          control={form.control}
          name="periodEnd"
          label={t('cycle.period.lastDay')}
          hint={t('cycle.period.lastDayHint')}
          minDate={chosenStart}
          maxDate={today}
          initialDate={chosenStart}
          hasShortcuts={Boolean(id) && chosenStart >= addDays(today, -SAME_PERIOD_DAYS)}
          isClearable
        />
      </FieldContainer>
      {id && (
        <Button
          variant="dangerText"
          icon={Trash2}
          title={t('cycle.period.delete')}
          onPress={deletionSheet.open}
        />
      )}
      <ConfirmationSheet
        isVisible={deletionSheet.isVisible}
        onClose={deletionSheet.close}
        onConfirm={handleDelete}
        icon={Trash2}
        title={t('cycle.period.deleteTitle')}
        message={t('cycle.period.deleteMessage')}
        confirmLabel={t('common.delete')}
      />
    </FormSheet>
  );
}
