import EyeOff from 'lucide-react-native/icons/eye-off';
import { StatusChip, usePrivacyMask } from '../../../shared/components';
import { getStatusStyle } from '../markerStyles';
import { useMarkerFormat } from '../useMarkerFormat';

const MASKED_STYLE = { tone: 'neutral', icon: EyeOff };

export function MarkerStatusChip({ status }) {
  const { isMasked } = usePrivacyMask();
  const { getStatusLabel } = useMarkerFormat();
  const chipStyle = isMasked ? MASKED_STYLE : getStatusStyle(status);
  return <StatusChip label={getStatusLabel(status)} {...chipStyle} />;
}
