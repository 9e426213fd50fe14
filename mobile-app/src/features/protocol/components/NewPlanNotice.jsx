import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { navigateToTab, Notice } from '../../../shared/components';
import { useSeenPlanVersion, useTodayProtocol } from '../queries';

/** A check after the plan's first day shows that the member has seen it on some device. */
const isAlreadyFollowed = ({ tasks, checks }) =>
  checks.some(({ date }) => date > tasks[0]?.startsOn);

/** Tells the member of a newly approved plan, or of a task that they should stop. */
export function NewPlanNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: protocol } = useTodayProtocol();
  const [seenVersion] = useSeenPlanVersion();
  const action = {
    label: t('protocol.newPlan.open'),
    onPress: () => navigateToTab(navigation, 'Protocol'),
  };
  const count = protocol?.suspendedTasks.length;
  if (count > 0) {
    return (
      <Notice
        tone="warning"
        icon={CirclePause}
        title={t('protocol.suspended.summary', { count })}
        action={action}
      />
    );
  }
  const isUnseen = protocol?.version > seenVersion && !isAlreadyFollowed(protocol);
  if (!isUnseen) return null;
  return (
    <Notice
      tone="success"
      icon={Sparkles}
      title={protocol.version === 1 ? t('protocol.newPlan.first') : t('protocol.newPlan.updated')}
      message={t('protocol.newPlan.message')}
      action={action}
    />
  );
}
