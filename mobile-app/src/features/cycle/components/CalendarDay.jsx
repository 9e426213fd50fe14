import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../shared/theme';
import { getMarkLabel, listMarkKinds } from '../calendarMarks';
import { MarkedCell } from './MarkedCell';

export function CalendarDay({ date, marks, isToday, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const label = [
    formatDate(date, 'full'),
    ...(isToday ? [t('common.today')] : []),
    ...marks.map((mark) => getMarkLabel(mark, t)),
  ].join(', ');
  const content = (
    <>
      <MarkedCell kinds={listMarkKinds(marks)} text={formatDate(date, 'day')} style={styles.cell} />
      {isToday && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.primary }]} />
      )}
    </>
  );

  return onSelect ? (
    <Pressable label={label} onPress={() => onSelect(date)} style={styles.day}>
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.day}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { padding: 2 },
  cell: { minHeight: MIN_TOUCH_SIZE },
  outline: { borderWidth: 2, borderRadius: radii.sm + 2, pointerEvents: 'none' },
});
