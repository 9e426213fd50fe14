import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivacyMask, useSheetRequest } from '../../../shared/components';
import { useCycleTestWindows } from '../../planner';
import { buildCycleMarks } from '../calendarMarks';
import { CycleCalendar } from './CycleCalendar';
import { CycleHistory } from './CycleHistory';
import { CycleNotices } from './CycleNotices';
import { DaySheet } from './DaySheet';
import { Estimates } from './Estimates';
import { OvulationTestSheet } from './OvulationTestSheet';
import { PeriodSheet } from './PeriodSheet';
import { StatusCard } from './StatusCard';

function describeBasis({ entries, ovulationTests, statistics }, t) {
  if (ovulationTests.at(-1)?.testedOn >= entries.at(-1).periodStart) return t('cycle.basis.test');
  return statistics.isTypicalLengthUsed
    ? t('cycle.basis.typical', statistics)
    : t('cycle.basis.logged', statistics);
}

export function OwnCycle({ cycle }) {
  const { t } = useTranslation();
  const { isMasked } = usePrivacyMask();
  const navigation = useNavigation();
  const shouldOpenLog = useRoute().params?.openLog;
  const daySheet = useSheetRequest();
  const periodSheet = useSheetRequest();
  const testSheet = useSheetRequest();
  const openPeriodSheet = periodSheet.open;
  const testWindows = useCycleTestWindows();
  const marks = useMemo(() => buildCycleMarks(cycle, testWindows), [cycle, testWindows]);

  useEffect(() => {
    if (!shouldOpenLog) return;
    openPeriodSheet({});
    navigation.setParams({ openLog: undefined });
  }, [shouldOpenLog, openPeriodSheet, navigation]);

  return (
    <>
      <StatusCard cycle={cycle} onEditPeriod={openPeriodSheet} onLogTest={testSheet.open} />
      <CycleNotices cycle={cycle} />
      {cycle.prediction && (
        <Estimates
          prediction={cycle.prediction}
          basis={isMasked ? null : describeBasis(cycle, t)}
        />
      )}
      <CycleCalendar marks={marks} onSelectDate={daySheet.open} />
      {cycle.entries.length > 0 && <CycleHistory cycle={cycle} onEditPeriod={openPeriodSheet} />}

      {daySheet.subject && (
        <DaySheet
          key={`day-${daySheet.key}`}
          date={daySheet.subject}
          cycle={cycle}
          marks={marks}
          isVisible={daySheet.isVisible}
          onClose={daySheet.close}
          onEditPeriod={openPeriodSheet}
        />
      )}
      {periodSheet.subject && (
        <PeriodSheet
          key={`period-${periodSheet.key}`}
          entry={periodSheet.subject}
          isVisible={periodSheet.isVisible}
          onClose={periodSheet.close}
        />
      )}
      {testSheet.subject && (
        <OvulationTestSheet
          key={`test-${testSheet.key}`}
          date={testSheet.subject}
          isVisible={testSheet.isVisible}
          onClose={testSheet.close}
        />
      )}
    </>
  );
}
