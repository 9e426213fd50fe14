import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { useMotionDuration } from '../basics/useMotionDuration';
import { ListRow } from './ListRow';
import { Stack } from './Stack';

export function Chevron({ isExpanded }) {
  const transitionDuration = useMotionDuration(200);
  const transform = [{ rotate: isExpanded ? '180deg' : '0deg' }];
  return (
    <Animated.View style={{ transform, transitionProperty: 'transform', transitionDuration }}>
      <Icon icon={ChevronDown} color="textMuted" />
    </Animated.View>
  );
}

export function Collapsible({ isInitiallyExpanded = false, isPlain, children, ...rowProps }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View
      style={
        !isPlain && [styles.box, { backgroundColor: colors.surface, borderColor: colors.border }]
      }
    >
      <ListRow
        {...rowProps}
        titleVariant={isPlain ? 'label' : 'bodyStrong'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        hasChevron={false}
        right={<Chevron isExpanded={isExpanded} />}
        style={isPlain && styles.plainRow}
      />
      {isExpanded && (
        <Stack gap="ms" style={!isPlain && styles.content}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.md, borderWidth: 1 },
  plainRow: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: spacing.xs },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
