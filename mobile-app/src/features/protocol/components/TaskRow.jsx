import { memo, startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Checkbox, Chevron, Pressable, Row, Stack, Text } from '../../../shared/components';
import { useServices } from '../../../shared/services';
import { MIN_TOUCH_SIZE, spacing, useIsLargeText } from '../../../shared/theme';
import { MarkerLinks } from './MarkerLinks';
import { Rationale } from './Rationale';

const waitForPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

const WhyButton = memo(function WhyButton({ title, isExpanded, onChange }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      label={t('protocol.task.whyLabel', { title })}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.expander}
    >
      {!isLargeText && (
        <Text variant="caption" color="textSecondary">
          {t('protocol.task.why')}
        </Text>
      )}
      <Chevron isExpanded={isExpanded} />
    </Pressable>
  );
});

function TaskRowContent({ task, onCheck }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDone, setOptimisticDone] = useOptimistic(task.done);
  const weeklyHint = task.frequency === 'weekly' ? t('protocol.task.weekly') : undefined;

  function handleChange(done) {
    // `onCheck` synchronously renders every reader of the protocol, so this row is painted first.
    startTransition(async () => {
      setOptimisticDone(done);
      await waitForPaint();
      onCheck(task, done);
    });
    if (done) haptics.playSuccess();
    else haptics.playSelection();
  }

  return (
    <View>
      <Row gap="none">
        <Checkbox
          label={task.title}
          accessibilityHint={weeklyHint}
          isChecked={isDone}
          onChange={handleChange}
          style={styles.checkbox}
        >
          <Text color={isDone ? 'textMuted' : 'text'}>{task.title}</Text>
          {weeklyHint && (
            <Text variant="caption" color="textMuted">
              {weeklyHint}
            </Text>
          )}
        </Checkbox>
        <WhyButton title={task.title} isExpanded={isExpanded} onChange={setIsExpanded} />
      </Row>
      {isExpanded && (
        <Stack gap="sm" style={styles.rationale}>
          <Rationale item={task} />
          <MarkerLinks markerCodes={task.linkedMarkerCodes} />
        </Stack>
      )}
    </View>
  );
}

// Every check rebuilds all task objects, so rows are compared by value to redraw only one.
export const TaskRow = memo(
  TaskRowContent,
  (previous, next) => shallow(previous.task, next.task) && previous.onCheck === next.onCheck,
);

const styles = StyleSheet.create({
  checkbox: { flex: 1, minHeight: 56, paddingLeft: spacing.md, paddingVertical: spacing.ms },
  expander: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minWidth: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
    paddingRight: spacing.ms,
  },
  rationale: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
