import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, IconTile, Row, Text } from '../../../shared/components';
import { spacing } from '../../../shared/theme';

/** A titled run of rows inside an unpadded card. It renders nothing without rows. */
export function RowGroup({ title, icon, tone, children }) {
  if (Children.count(children) === 0) return null;
  return (
    <View style={styles.group}>
      <Divider />
      <Row style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={28} isRound />
        <Text variant="label" color={tone} isHeading isFlexible>
          {title}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
