import { HEALTH_PROFILE_LISTS, listCaveats, listHealthProfileEntries } from '@seedleaf/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, Row, Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { describeMember } from '../../questions';

export function MemberCard({ basis }) {
  const { t } = useTranslation();
  const { formatList, formatMonth } = useFormatters();
  const { healthProfile } = basis;
  const { conceptionStage, tryingSince, diet } = healthProfile;
  const caveats = listCaveats(healthProfile).map((caveat) => t(`markers.caveats.${caveat}`));
  const answers = [
    [t('review.profile.stage'), conceptionStage && t(`protocol.profile.stages.${conceptionStage}`)],
    [t('protocol.profile.tryingSince'), tryingSince && formatMonth(tryingSince)],
    ...Object.keys(HEALTH_PROFILE_LISTS).map((listName) => [
      t(`protocol.profile.lists.${listName}`),
      listHealthProfileEntries(healthProfile, listName).join('; '),
    ]),
    [t('protocol.profile.diet'), diet && t(`protocol.profile.diets.${diet}`)],
  ].filter(([, answer]) => answer);
  const hasFreeText = Object.values(HEALTH_PROFILE_LISTS).some(
    ({ textField }) => healthProfile[textField],
  );

  return (
    <Card title={describeMember(t, basis)} icon={UserRound} padding="md">
      {answers.length > 0 && (
        <Row gap="ms" align="flex-start" isWrapping>
          {answers.map(([label, answer]) => (
            <View key={label} style={styles.answer}>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text>{answer}</Text>
            </View>
          ))}
        </Row>
      )}
      {answers.length + caveats.length === 0 && (
        <Text variant="small" color="textSecondary">
          {t('review.profile.empty')}
        </Text>
      )}
      {hasFreeText && <Notice tone="warning" message={t('review.profile.freeText')} />}
      {caveats.length > 0 && (
        <Notice
          tone="warning"
          message={t('review.profile.caveat', { circumstances: formatList(caveats) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { minWidth: '45%', maxWidth: '100%' } });
