import Database from 'lucide-react-native/icons/database';
import Heart from 'lucide-react-native/icons/heart';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Screen, Text } from '../../../shared/components';

const TOPIC_ICONS = {
  stored: Database,
  partner: Heart,
  staff: Stethoscope,
  protection: LockKeyhole,
  control: SlidersHorizontal,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.privacy.title')}>
      <Notice tone="success" icon={ShieldCheck} message={t('account.privacy.summary')} />
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic} icon={icon} title={t(`account.privacy.${topic}.title`)}>
          {t(`account.privacy.${topic}.body`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} variant="small" color="textSecondary">
                {paragraph}
              </Text>
            ))}
        </Card>
      ))}
    </Screen>
  );
}
