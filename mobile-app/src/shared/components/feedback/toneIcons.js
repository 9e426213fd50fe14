import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export function getToneIcon(tone) {
  return TONE_ICONS[tone] ?? Info;
}
