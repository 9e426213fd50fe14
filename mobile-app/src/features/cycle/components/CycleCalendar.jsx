import { addMonths, getMonth } from '@seedleaf/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Card,
  FadeIn,
  IconButton,
  Row,
  Text,
  usePrivacyMask,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useToday } from '../../../shared/session';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
import { listMonthWeeks } from '../calendarGrid';
import { getMarkLabel, listMarkKinds, selectMarks } from '../calendarMarks';
import { CalendarDay } from './CalendarDay';
import { MarkedCell } from './MarkedCell';

// Seven touch targets, padding and border. On a narrow phone the card extends into the margins.
const MIN_CARD_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (spacing.xs + 1);

function CalendarLegend({ marks }) {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.legend}>
      {listMarkKinds(marks).map((kind) => (
        <Row key={kind} style={styles.legendItem}>
          <MarkedCell kinds={[kind]} style={styles.swatch} />
          <Text variant="caption" color="textSecondary" isFlexible>
            {getMarkLabel({ kind }, t)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/**
 * A month grid of `marks`, each `{ kind, startDate, endDate, label? }` with a kind of MARK_KINDS.
 * Without `onSelectDate` it is read-only.
 */
export const CycleCalendar = memo(function CycleCalendar({ marks, onSelectDate }) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const { localization } = useServices();
  const { isMasked } = usePrivacyMask();
  const minWidth = Math.min(MIN_CARD_WIDTH, useWindowDimensions().width);
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonth(addMonths(today, monthOffset));
  const weeks = listMonthWeeks(month, localization.getFirstWeekday());
  const visibleMarks = isMasked
    ? []
    : marks.filter(
        ({ startDate, endDate }) => getMonth(startDate) <= month && month <= getMonth(endDate),
      );

  return (
    <Card padding="xs" style={[styles.card, { minWidth }]}>
      <Row style={styles.header}>
        <IconButton
          isPlain
          icon={ChevronLeft}
          label={t('cycle.calendar.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="h3" align="center" aria-live="polite" isHeading isFlexible>
          {formatMonth(month)}
        </Text>
        <IconButton
          isPlain
          icon={ChevronRight}
          label={t('cycle.calendar.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="overline"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.5}
            isFlexible
          >
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </Row>
      <FadeIn key={month}>
        {weeks.map((dates) => (
          <Row key={dates[0]} gap="none">
            {dates.map((date) => (
              <View key={date} style={styles.column}>
                {getMonth(date) === month && (
                  <CalendarDay
                    date={date}
                    marks={selectMarks(visibleMarks, date)}
                    isToday={date === today}
                    onSelect={onSelectDate}
                  />
                )}
              </View>
            ))}
          </Row>
        ))}
      </FadeIn>
      {monthOffset !== 0 && (
        <Button
          variant="text"
          title={t('cycle.calendar.backToToday')}
          onPress={() => setMonthOffset(0)}
        />
      )}
      {visibleMarks.length > 0 && <CalendarLegend marks={visibleMarks} />}
      {(isMasked || onSelectDate) && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.legend}>
          {isMasked ? t('cycle.calendar.masked') : t('cycle.calendar.hint')}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%' },
  header: { paddingTop: spacing.sm },
  column: { flex: 1 },
  legend: { paddingHorizontal: spacing.ms, paddingBottom: spacing.ms },
  legendItem: { flexBasis: 125, flexGrow: 1 },
  swatch: { width: 22, height: 22, borderRadius: 7 },
});
