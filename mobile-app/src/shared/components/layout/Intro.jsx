import { StyleSheet } from 'react-native';
import { spacing, useIsCompactLayout } from '../../theme';
import { IconTile } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Stack } from './Stack';

/** The centred icon, level 1 heading and explanation that open a single-purpose screen. */
export function Intro({ icon, tone, title, message }) {
  const isCompact = useIsCompactLayout();
  return (
    <Stack gap="ms" style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 96} isRound />
      <Text variant={isCompact ? 'h2' : 'h1'} align="center" isHeading aria-level={1}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingBottom: spacing.sm },
  message: { maxWidth: '100%' },
});
