import { useTranslation } from 'react-i18next';
import { ListGroup, Screen } from '../../../shared/components';
import { ThemeSetting } from '../components/displaySettings';
import { ProfileCard } from '../components/ProfileCard';
import { SecurityGroup } from '../components/SecurityGroup';
import { SignOutRow } from '../components/SignOutRow';

export function StaffSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.settings.title')}>
      <ProfileCard />
      <ListGroup title={t('account.settings.display')}>
        <ThemeSetting />
      </ListGroup>
      <SecurityGroup />
      <ListGroup title={t('account.settings.account')}>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
