import { radii, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row, Stack } from '../layout/Stack';

/** The box that text inputs and pickers share. */
export const INPUT_BOX = {
  minHeight: 52,
  borderWidth: 1,
  borderRadius: radii.md,
  paddingHorizontal: spacing.md,
};

/** The label above an input, and its error or hint and `counter` below. */
export function Field({ label, isLabelHidden, error, hint, counter, style, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="sm" style={style}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <Row align="flex-start">
          {error ? (
            <Text
              key="error"
              role="alert"

              variant="small"
              color="error"
              isFlexible
            >
              {error}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary" isFlexible>
              {hint}
            </Text>
          )}
          {counter}
        </Row>
      )}
    </Stack>
  );
}
