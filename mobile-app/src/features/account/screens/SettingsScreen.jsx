import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ListGroup, Screen } from '../../../shared/components';
import { ShareSettingsGroup } from '../../partner';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { ThemeSetting, UnitsSetting } from '../components/displaySettings';
import { LinkRow } from '../components/LinkRow';
import { ProfileCard } from '../components/ProfileCard';
import { ReminderGroup } from '../components/ReminderGroup';
import { SecurityGroup } from '../components/SecurityGroup';
import { SignOutRow } from '../components/SignOutRow';
import { VerifyEmailNotice } from '../components/VerifyEmailNotice';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.settings.title')}>
      <ProfileCard />
      <VerifyEmailNotice />
      <ListGroup title={t('account.settings.aboutYou')}>
        <LinkRow
          routeName="EditProfile"
          icon={UserRound}
          title={t('account.profile.title')}
          subtitle={t('account.settings.profileHint')}
        />
        <LinkRow
          routeName="HealthProfile"
          icon={HeartPulse}
          tone="rose"
          title={t('account.settings.healthProfile')}
          subtitle={t('account.settings.healthProfileHint')}
        />
      </ListGroup>
      <ShareSettingsGroup />
      <ReminderGroup />
      <ListGroup title={t('account.settings.display')}>
        <UnitsSetting />
        <ThemeSetting />
      </ListGroup>
      <SecurityGroup />
      <ListGroup title={t('account.settings.data')}>
        <LinkRow
          routeName="ExportData"
          icon={Download}
          tone="success"
          title={t('account.settings.export')}
        />
        <LinkRow
          routeName="AccessLog"
          icon={ScrollText}
          tone="success"
          title={t('account.accessLog.title')}
          subtitle={t('account.accessLog.hint')}
        />
      </ListGroup>
      <ListGroup title={t('account.settings.about')}>
        <LinkRow
          routeName="Privacy"
          icon={ShieldCheck}
          tone="info"
          title={t('account.privacy.title')}
        />
        <LinkRow
          routeName="Disclaimer"
          icon={BookOpen}
          tone="info"
          title={t('account.disclaimer.title')}
        />
      </ListGroup>
      <ListGroup title={t('account.settings.account')}>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
