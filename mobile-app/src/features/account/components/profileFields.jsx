import { addMonths, MIN_MEMBER_AGE } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { FormChoiceRows, FormDateField, FormTextField } from '../../../shared/components';
import { useToday } from '../../../shared/session';

const INITIAL_PICKER_AGE = 30;

export function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('account.fields.displayName')}
      autoComplete="given-name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}

export function BirthFields({ control }) {
  const { t } = useTranslation();
  const today = useToday();
  const sexOptions = [
    { value: 'female', label: t('common.female') },
    { value: 'male', label: t('common.male') },
  ];
  return (
    <>
      <FormChoiceRows
        control={control}
        name="sexAtBirth"
        label={t('account.fields.sexAtBirth')}
        options={sexOptions}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('account.fields.birthDate')}
        hint={t('account.fields.birthDateHint', { minAge: MIN_MEMBER_AGE })}
        maxDate={today}
        initialDate={addMonths(today, -12 * INITIAL_PICKER_AGE)}
      />
    </>
  );
}

export function CycleLengthField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="typicalCycleLength"
      label={t('account.fields.typicalCycleLength')}
      hint={t('account.fields.typicalCycleLengthHint')}
      suffix={t('account.fields.days')}
      inputMode="numeric"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

export function CycleFields({ control, onSubmitEditing }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <FormDateField
        isClearable
        control={control}
        name="lastPeriodStart"
        label={t('account.fields.lastPeriodStart')}
        hint={t('account.fields.lastPeriodStartHint')}
        maxDate={today}
      />
      <CycleLengthField control={control} onSubmitEditing={onSubmitEditing} />
    </>
  );
}
