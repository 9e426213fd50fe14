import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../shared/components';

const STATUS_STYLES = {
  open: { tone: 'info', icon: Clock },
  unread: { tone: 'primary', icon: MessageCircle },
  answered: { tone: 'success', icon: CircleCheck },
  closed: { tone: 'neutral', icon: Archive },
};

/** `status` is a question's status, or "unread". */
export function QuestionStatusChip({ status }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`questions.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
