import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Notice } from '../../../shared/components';

export function SafetyWarnings({ warnings, isAlert }) {
  return warnings.map(({ key, message }) => (
    <Notice key={key} tone="error" icon={ShieldAlert} message={message} isAlert={isAlert} />
  ));
}
