import { useTranslation } from 'react-i18next';
import { Card, Notice, Screen, Text } from '../../../shared/components';
import { DisclaimerPoints } from '../../auth';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.disclaimer.title')}>
      <Card isTinted>
        <DisclaimerPoints variant="body" />
      </Card>
      <Card>
        <Text color="textSecondary">{t('account.disclaimer.reading')}</Text>
        <Text color="textSecondary">{t('account.disclaimer.advice')}</Text>
      </Card>
      <Notice
        tone="warning"
        title={t('account.disclaimer.emergencyTitle')}
        message={t('account.disclaimer.emergency')}
      />
    </Screen>
  );
}
