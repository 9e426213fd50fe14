import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Stack, StatusChip, Text } from '../../../shared/components';
import { useUser } from '../../../shared/session';
import { useIsCompactLayout, useIsLargeText } from '../../../shared/theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName, email, role } = useUser();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <Avatar name={displayName} size={isCompact ? 48 : 72} />}
        <Stack gap="xs" isFlexible>
          {displayName && <Text variant="h3">{displayName}</Text>}
          <Text variant="small" color="textSecondary">
            {email}
          </Text>
          {role !== 'member' && <StatusChip tone="primary" label={t(`account.roles.${role}`)} />}
        </Stack>
      </Row>
    </Card>
  );
}
