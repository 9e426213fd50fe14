import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Card } from './Card';
import { Section } from './Section';
import { Divider } from './Stack';

export function ListGroup({ title, footer, children }) {
  return (
    <Section title={title}>
      <Card padding="none">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(footer) && (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md },
  footer: { paddingHorizontal: spacing.xs },
});
