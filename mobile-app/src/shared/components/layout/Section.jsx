import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Stack } from './Stack';

export function Section({ title, children }) {
  return (
    <Stack gap="sm">
      {Boolean(title) && (
        <Text variant="overline" color="textSecondary" isHeading style={styles.heading}>
          {title}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
