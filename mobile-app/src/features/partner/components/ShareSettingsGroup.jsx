import { useTranslation } from 'react-i18next';
import {
  getErrorMessage,
  Notice,
  Section,
  SkeletonCard,
  useToast,
} from '../../../shared/components';
import { useShareSettings, useUpdateShareSettings } from '../queries';
import { ShareSwitches } from './ShareSwitches';

export function ShareSettingsGroup() {
  const { t } = useTranslation();
  const toast = useToast();
  const { data: settings, error, refetch } = useShareSettings();
  const { mutate, isPending, variables } = useUpdateShareSettings();
  const title = t('partner.sharing.title');

  if (!settings) {
    const retryAction = { label: t('common.retry'), onPress: () => refetch() };
    return (
      <Section title={title}>
        {error ? (
          <Notice tone="neutral" message={getErrorMessage(error)} action={retryAction} />
        ) : (
          <SkeletonCard />
        )}
      </Section>
    );
  }

  function saveChanges(changes) {
    mutate(changes, {
      onSuccess: () => toast.showSuccess(t('partner.sharing.saved')),
      onError: (saveError) => toast.showError(saveError),
    });
  }

  return (
    <ShareSwitches
      title={title}
      footer={t('partner.sharing.footer')}
      settings={isPending ? { ...settings, ...variables } : settings}
      isDisabled={isPending}
      onChange={saveChanges}
    />
  );
}
