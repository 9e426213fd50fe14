import { getCycleTiming } from '@seedleaf/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Sheet, StatusChip, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useToday } from '../../../shared/session';
import { getMarkLabel, MARK_KINDS, selectMarks } from '../calendarMarks';
import { DayActions } from './DayActions';

export function DaySheet({ date, isVisible, onClose, onEditPeriod, ...liveData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isMasked } = usePrivacyMask();
  const today = useToday();
  // Fixed at opening, so that the actions do not change while the sheet closes after a write.
  const [{ cycle, marks }] = useState(liveData);
  const { cycleDay } = getCycleTiming(cycle, date);
  const isFuture = date > today;
  const hasCycleDay =
    cycleDay && cycle.prediction && (!isFuture || date < cycle.prediction.nextPeriodStart);
  const chips = [
    ...(hasCycleDay
      ? [{ tone: 'primary', label: t('cycle.cycleDayNumber', { day: cycleDay }) }]
      : []),
    ...selectMarks(marks, date).map((mark) => ({
      ...MARK_KINDS[mark.kind],
      label: getMarkLabel(mark, t),
    })),
  ];

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={formatDate(date, 'full')}>
      {!isMasked && chips.length > 0 && (
        <Row isWrapping>
          {chips.map(({ label, tone, icon }) => (
            <StatusChip key={label} label={label} tone={tone} icon={icon} />
          ))}
        </Row>
      )}
      {isFuture ? (
        <Text color="textSecondary">{t('cycle.day.future')}</Text>
      ) : (
        <DayActions date={date} cycle={cycle} onEditPeriod={onEditPeriod} onDone={onClose} />
      )}
    </Sheet>
  );
}
