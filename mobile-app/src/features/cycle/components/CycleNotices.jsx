import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Notice, usePrivacyMask } from '../../../shared/components';

export function CycleNotices({ cycle: { status, statistics } }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  if (isMasked || status.state === 'paused') return null;
  return (
    <>
      {status.state === 'late' && (
        <Notice title={t('cycle.late.title')} message={t('cycle.late.message')} />
      )}
      {statistics.concern && (
        <Notice
          tone="warning"
          icon={Stethoscope}
          title={t('cycle.concern.title')}
          message={t(`cycle.concern.${statistics.concern}`, statistics)}
        />
      )}
    </>
  );
}
