import {
  CONCEPTION_STAGES,
  DIETS,
  HEALTH_PROFILE_LISTS,
  healthProfileSchema,
} from '@seedleaf/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormChoiceChips,
  FormChoiceRows,
  FormFooter,
  ListGroup,
  Notice,
  PrivacyGate,
  Screen,
  Section,
  SwitchRow,
  useDiscardGuard,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { HealthListField } from '../components/HealthListField';
import { TryingSinceField } from '../components/TryingSinceField';
import { useSaveHealthProfile } from '../queries';

const FEMALE_CODES = ['pregnant', 'prenatal', 'pcos', 'endometriosis', 'absent_periods'];

function StageFields({ control, isOffered, hasBreastfeedingSwitch }) {
  const { t } = useTranslation();
  const stage = useWatch({ control, name: 'conceptionStage' });
  const { field: breastfeeding } = useController({ control, name: 'isBreastfeeding' });
  const options = CONCEPTION_STAGES.filter(isOffered).map((value) => ({
    value,
    label: t(`protocol.profile.stages.${value}`),
    description: t(`protocol.profile.stageDescriptions.${value}`),
  }));
  return (
    <Section title={t('protocol.profile.stage')}>
      <FormChoiceRows
        control={control}
        name="conceptionStage"
        label={t('protocol.profile.stage')}
        isLabelHidden
        options={[...options, { value: null, label: t('protocol.profile.unspecified') }]}
      />
      {stage === 'trying' && <TryingSinceField control={control} />}
      {hasBreastfeedingSwitch && (
        <ListGroup>
          <SwitchRow
            title={t('protocol.profile.breastfeeding')}
            value={breastfeeding.value}
            onChange={breastfeeding.onChange}
          />
        </ListGroup>
      )}
    </Section>
  );
}

export function HealthProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { sexAtBirth, healthProfile } = useUser();
  const saveProfile = useSaveHealthProfile();
  const form = useSchemaForm(healthProfileSchema, healthProfile);
  const { control } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  // A saved answer stays on offer after a change of sex, so that it can be removed.
  const isFemale = sexAtBirth === 'female';
  const savedCodes = Object.values(healthProfile).flat();
  const isOffered = (code) => isFemale || !FEMALE_CODES.includes(code) || savedCodes.includes(code);

  const submitProfile = useFormSubmit(form, async (values) => {
    const tryingSince = values.conceptionStage === 'trying' ? values.tryingSince : null;
    await saveProfile.mutateAsync({ ...values, tryingSince });
    toast.showSuccess(t('protocol.profile.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('protocol.profile.title')}
      footer={<FormFooter control={control} title={t('common.save')} onSubmit={submitProfile} />}
    >
      <Notice tone="primary" icon={LockKeyhole} message={t('protocol.profile.introduction')} />
      <PrivacyGate>
        <StageFields
          control={control}
          isOffered={isOffered}
          hasBreastfeedingSwitch={isFemale || healthProfile.isBreastfeeding}
        />
        <Section title={t('protocol.profile.health')}>
          {Object.keys(HEALTH_PROFILE_LISTS).map((listName) => (
            <HealthListField
              key={listName}
              control={control}
              listName={listName}
              isOffered={isOffered}
            />
          ))}
        </Section>
        <Section title={t('protocol.profile.diet')}>
          <FormChoiceChips
            control={control}
            name="diet"
            label={t('protocol.profile.diet')}
            isLabelHidden
            options={DIETS.map((value) => ({ value, label: t(`protocol.profile.diets.${value}`) }))}
          />
        </Section>
      </PrivacyGate>
      {discardSheet}
    </Screen>
  );
}
