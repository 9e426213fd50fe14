import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { navigateToTab, Notice } from '../../../shared/components';
import { useSeenPlanVersion, useTodayProtocol } from '../queries';

/** A check after the plan's first day shows that the member has seen it on some device. */
const isAlreadyFollowed = ({ tasks, checks }) =>
  checks.some(({ date }) => date > tasks[0]?.startsOn);

export function NewPlanNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: protocol } = useTodayProtocol();
  const [seenVersion] = useSeenPlanVersion();
  const isUnseen = protocol?.version > seenVersion && !isAlreadyFollowed(protocol);
  if (!isUnseen) return null;
  return (
    <Notice
      tone="success"
      icon={Sparkles}
      title={protocol.version === 1 ? t('protocol.newPlan.first') : t('protocol.newPlan.updated')}
      message={t('protocol.newPlan.message')}
      action={{
        label: t('protocol.newPlan.open'),
        onPress: () => navigateToTab(navigation, 'Protocol'),
      }}
    />
  );
}
