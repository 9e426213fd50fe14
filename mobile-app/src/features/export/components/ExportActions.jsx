import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, getErrorMessage, Notice, Stack } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useAppStateChange } from '../../../shared/services';
import { useCurrentExport, useShareExport, useStartExport } from '../queries';

const STATUS_TONES = { pending: 'info', ready: 'success', failed: 'error' };

function ExportNotice({ exportJob, error }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  if (error) return <Notice isAlert tone="error" message={getErrorMessage(error)} />;
  if (!exportJob) return null;
  const { status, expiresAt } = exportJob;
  const message = t(`export.${status}`, { time: formatTimestamp(expiresAt) });
  return <Notice isAlert tone={STATUS_TONES[status]} message={message} />;
}

export function ExportActions() {
  const { t } = useTranslation();
  const query = useCurrentExport();
  const startMutation = useStartExport();
  const shareMutation = useShareExport();
  const shareExport = shareMutation.mutate;
  const exportJob = query.data?.exportJob;
  const isPending = exportJob?.status === 'pending';
  const readyId = exportJob?.status === 'ready' ? exportJob.id : null;
  const startedId = startMutation.data?.id;

  // The share sheet opens by itself only for an export that was started on this screen.
  useEffect(() => {
    if (readyId === startedId) shareExport(readyId);
  }, [readyId, startedId, shareExport]);

  // After a resume, the share sheet could otherwise open over the lock screen.
  useAppStateChange((state) => state === 'background' && startMutation.reset());

  function handleStart() {
    shareMutation.reset();
    startMutation.mutate();
  }

  function handleShare() {
    startMutation.reset();
    shareExport(readyId);
  }

  return (
    <Stack gap="sm">
      <ExportNotice
        exportJob={exportJob}
        error={startMutation.error ?? shareMutation.error ?? (isPending && query.error)}
      />
      {readyId && (
        <Button
          icon={Share}
          title={t('export.share')}
          isBusy={shareMutation.isPending}
          isDisabled={startMutation.isPending}
          onPress={handleShare}
        />
      )}
      <Button
        variant={readyId ? 'text' : 'primary'}
        icon={readyId ? undefined : Download}
        title={readyId ? t('export.startAgain') : t('export.start')}
        isBusy={startMutation.isPending || isPending}
        isDisabled={shareMutation.isPending}
        onPress={handleStart}
      />
    </Stack>
  );
}
