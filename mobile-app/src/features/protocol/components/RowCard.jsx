import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, ListGroup, Row, Text } from '../../../shared/components';
import { spacing } from '../../../shared/theme';

const RowCardHeading = memo(function RowCardHeading({ title, icon, tone }) {
  return (
    <Row gap="ms" style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={28} isRound />
      <Text variant="bodyStrong" isHeading isFlexible>
        {title}
      </Text>
    </Row>
  );
});

/** A headed card around an array of rows. It renders nothing without rows. */
export function RowCard({ children: rows, ...headingProps }) {
  if (rows.length === 0) return null;
  return (
    <ListGroup>
      <RowCardHeading {...headingProps} />
      {rows}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
