import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Row, Stack, Text } from '../../../shared/components';
import { radii, useTheme } from '../../../shared/theme';

function Portrait({ name, tone, isVacant }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.portrait,
        isVacant && styles.vacant,
        { borderColor: colors[tone], backgroundColor: colors.surface },
      ]}
    >
      <Avatar name={name} tone={tone} size={64} />
    </View>
  );
}

/** Two portraits joined by a heart. Without a `partner`, the second portrait and the heart are empty. */
export function CoupleCard({ self, partner, title, message }) {
  const { colors } = useTheme();
  return (
    <Card isTinted>
      <Row gap="md" justify="center" aria-hidden>
        <Portrait name={self.displayName} tone="primary" />
        <Heart size={26} color={colors.rings.rose} fill={partner ? colors.rings.rose : 'none'} />
        <Portrait name={partner?.displayName} tone="info" isVacant={!partner} />
      </Row>
      <Stack gap="xs">
        <Text variant="h2" align="center" isHeading>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  portrait: { padding: 3, borderWidth: 2, borderRadius: radii.pill },
  vacant: { borderStyle: 'dashed' },
});
