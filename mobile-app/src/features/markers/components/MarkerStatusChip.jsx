import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StatusChip, usePrivacyMask } from '../../../shared/components';
import { getStatusStyle } from '../markerStyles';
import { useMarkerFormat } from '../useMarkerFormat';

export function MarkerStatusChip({ status }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const { getStatusLabel } = useMarkerFormat();
  if (isMasked) return <StatusChip icon={EyeOff} label={t('common.hiddenLabel')} />;
  return <StatusChip label={getStatusLabel(status)} {...getStatusStyle(status)} />;
}
