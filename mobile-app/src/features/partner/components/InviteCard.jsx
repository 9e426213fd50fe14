import Hourglass from 'lucide-react-native/icons/hourglass';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Row, Stack, Text, useToast } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { radii, spacing, useTheme } from '../../../shared/theme';

export function InviteCard({ invite: { inviteCode, expiresAt }, onCancel }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatters();
  const { shareText } = useServices();
  const characters = [...inviteCode];

  async function shareCode() {
    try {
      const outcome = await shareText(t('partner.pending.shareMessage', { inviteCode }));
      if (outcome === 'copied') toast.showSuccess(t('partner.pending.copied'));
    } catch {
      toast.showError(t('partner.pending.shareFailed'));
    }
  }

  return (
    <Card title={t('partner.pending.title')} icon={Hourglass}>
      <Row
        accessible
        role="img"
        aria-label={t('partner.pending.codeLabel', { code: characters.join(' ') })}
        gap="xs"
        justify="center"
      >
        {characters.map((character, index) => (
          <View key={index} style={[styles.character, { backgroundColor: colors.tints.primary }]}>
            <Text variant="h1" color="primary" align="center">
              {character}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="small" color="textSecondary" align="center">
        {t('partner.pending.expiry', { time: formatTimestamp(expiresAt) })}
      </Text>
      <Stack gap="xs">
        <Button icon={Share} title={t('partner.pending.share')} onPress={shareCode} />
        <Button variant="text" title={t('partner.cancel.action')} onPress={onCancel} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  character: { flex: 1, maxWidth: 56, paddingVertical: spacing.ms, borderRadius: radii.sm },
});
