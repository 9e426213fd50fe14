import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenFrameContext } from '../shared/components';

function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('navigation.destinations.Settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

const STAFF_HOME_FRAME = { headerLeft: <SettingsButton /> };

export function renderStaffHomeLayout({ children }) {
  return <ScreenFrameContext value={STAFF_HOME_FRAME}>{children}</ScreenFrameContext>;
}
