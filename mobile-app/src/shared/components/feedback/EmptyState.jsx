import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconTile } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Stack } from '../layout/Stack';

export function EmptyState({ icon, title, message, action, tone, headingLevel = 2, children }) {
  return (
    <Stack style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <Stack gap="sm" style={styles.texts}>
        <Text variant="h3" align="center" isHeading aria-level={headingLevel}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="small" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && (
        <Button
          title={action.label}
          icon={action.icon}
          isBusy={action.isBusy}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.xl },
  texts: { width: '100%', maxWidth: 320 },
  action: { paddingHorizontal: spacing.card },
});
