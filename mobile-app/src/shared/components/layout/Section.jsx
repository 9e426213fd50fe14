import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Row, Stack } from './Stack';

export function Section({ title, action, children }) {
  return (
    <Stack gap="sm">
      {Boolean(title) && (
        <Row style={styles.heading}>
          <Text variant="overline" color="textSecondary" isHeading isFlexible>
            {title}
          </Text>
          {action && (
            <Button
              variant="text"
              isCompact
              title={action.label}
              onPress={action.onPress}
              style={styles.action}
            />
          )}
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
