import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

const STATUS_STYLES = {
  optimal: { tone: 'success', icon: Sparkles },
  in_range: { tone: 'info', icon: Check },
  attention: { tone: 'warning', icon: TriangleAlert },
};

const UNSCORED_STYLE = { tone: 'neutral', icon: CircleDashed };

export function getStatusStyle(status) {
  return STATUS_STYLES[status] ?? UNSCORED_STYLE;
}

/** Keys of the theme's `colors.rings`. */
export const CATEGORY_COLORS = {
  hormone: 'violet',
  vitamin: 'green',
  metabolic: 'rose',
  reproductive: 'blue',
};
