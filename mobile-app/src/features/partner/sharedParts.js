import Activity from 'lucide-react-native/icons/activity';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ListChecks from 'lucide-react-native/icons/list-checks';

/** The icon and tone of each share setting, on its switch and on its comparison card. */
export const SHARED_PARTS = {
  shareMarkers: { icon: Activity, tone: 'primary' },
  shareCycle: { icon: CalendarHeart, tone: 'rose' },
  shareProtocol: { icon: ListChecks, tone: 'success' },
};
