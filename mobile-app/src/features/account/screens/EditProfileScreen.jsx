import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormFooter,
  Notice,
  Screen,
  useDiscardGuard,
  useFormSubmit,
  useSchemaForm,
  useToast,
} from '../../../shared/components';
import { useSessionActions, useToday, useUser } from '../../../shared/session';
import { BirthFields, CycleLengthField, NameField } from '../components/profileFields';
import { createProfileFormSchema, getProfileFormValues } from '../profileSchemas';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { updateProfile } = useSessionActions();
  const form = useSchemaForm(createProfileFormSchema(useToday()), getProfileFormValues(useUser()));
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const sexAtBirth = useWatch({ control, name: 'sexAtBirth' });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  const submit = useFormSubmit(form, async (changes) => {
    await updateProfile(changes);
    toast.showSuccess(t('account.profile.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('account.profile.title')}
      footer={<FormFooter control={control} title={t('common.save')} onSubmit={submit} />}
    >
      <NameField control={control} />
      <BirthFields control={control} />
      {(dirtyFields.sexAtBirth || dirtyFields.birthDate) && (
        <Notice message={t('account.profile.rescoreNotice')} />
      )}
      {sexAtBirth === 'female' && <CycleLengthField control={control} />}
      {discardSheet}
    </Screen>
  );
}
