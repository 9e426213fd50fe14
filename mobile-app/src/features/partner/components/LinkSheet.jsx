import { INVITE_CODE_LENGTH, inviteRequestSchema, joinRequestSchema } from '@seedleaf/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCodeField, FormSheet, useSchemaForm, useToast } from '../../../shared/components';
import { useCreateInvite, useJoinPartner } from '../queries';
import { ShareSwitches } from './ShareSwitches';

/** Asks what to share, then creates a code (`mode` "invite") or redeems one (`mode` "join"). */
export function LinkSheet({ mode, shareSettings, isVisible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isJoining = mode === 'join';
  const mutations = { invite: useCreateInvite(), join: useJoinPartner() };
  const form = useSchemaForm(isJoining ? joinRequestSchema : inviteRequestSchema, {
    inviteCode: '',
    shareSettings,
  });
  const { field } = useController({ control: form.control, name: 'shareSettings' });

  async function submitForm(body) {
    await mutations[mode].mutateAsync(body);
    toast.showSuccess(t(`partner.${mode}.success`));
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`partner.${mode}.title`)}
      hasUnsavedChanges={form.formState.dirtyFields.inviteCode}
      description={t(`partner.${mode}.explanation`)}
      form={form}
      submitLabel={t(`partner.${mode}.submit`)}
      onSubmit={submitForm}
    >
      {isJoining && (
        <FormCodeField
          control={form.control}
          name="inviteCode"
          label={t('partner.join.code')}
          length={INVITE_CODE_LENGTH}
        />
      )}
      <ShareSwitches
        title={t('partner.sharing.question')}
        footer={t('partner.sharing.footer')}
        settings={field.value}
        onChange={(changes) => field.onChange({ ...field.value, ...changes })}
      />
    </FormSheet>
  );
}
