import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, usePrivacyMask } from '../../../shared/components';
import { useUser } from '../../../shared/session';

/** Explains `marker` for the member's sex, and its latest scored `result` if that is out of range. */
export function ExplanationCard({ marker, result }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const { sexAtBirth } = useUser();
  const sex = marker.sexSpecific === 'any' ? sexAtBirth : marker.sexSpecific;
  const keyPrefix = `markers.explanations.${marker.code}`;
  const direction = result?.status === 'attention' ? result.direction : result?.referral?.direction;
  return (
    <Card title={t('markers.detail.about')} icon={BookOpen}>
      <Text color="textSecondary">{t(`${keyPrefix}.${sex}`)}</Text>
      {direction && !isMasked && (
        <View>
          <Text variant="bodyStrong">{t(`markers.detail.meanings.${direction}`)}</Text>
          <Text color="textSecondary">{t(`${keyPrefix}.${direction}`, { context: sex })}</Text>
        </View>
      )}
    </Card>
  );
}
