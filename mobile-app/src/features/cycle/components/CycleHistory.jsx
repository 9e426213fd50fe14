import { listCycles, MAX_CYCLE_LENGTH } from '@seedleaf/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ListGroup, ListRow, PrivateText, Row, Text } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { HistoryRow } from './HistoryRow';

const PAGE_SIZE = 6;

function Statistics({ statistics }) {
  const { t } = useTranslation();
  const { cycleLength, isTypicalLengthUsed, meanPeriodLength, shortestLength, longestLength } =
    statistics;
  const figures = [
    [
      isTypicalLengthUsed ? t('cycle.history.typicalCycle') : t('cycle.history.averageCycle'),
      cycleLength,
    ],
    [t('cycle.history.averagePeriod'), meanPeriodLength],
    [t('cycle.history.variation'), longestLength - shortestLength],
  ].filter(([, dayCount]) => dayCount > 0);

  return (
    <Row align="flex-start" isWrapping style={styles.statistics}>
      {figures.map(([label, dayCount]) => (
        <View key={label} style={styles.figure}>
          <PrivateText variant="h3" align="center" isTabular>
            {t('common.time.days', { count: dayCount })}
          </PrivateText>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function CycleHistory({ cycle: { entries, statistics, status }, onEditPeriod }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const cycles = listCycles(entries).reverse().slice(0, visibleCount);
  const barLengths = cycles.map(({ cycleLength }) => cycleLength ?? status.cycleDay ?? 0);
  const scaleLength = Math.min(
    Math.max(statistics.cycleLength, ...barLengths),
    2 * MAX_CYCLE_LENGTH,
  );

  return (
    <ListGroup title={t('cycle.history.title')}>
      <Statistics statistics={statistics} />
      {cycles.map((cycle, index) => (
        <HistoryRow
          key={cycle.id}
          cycle={cycle}
          barLength={barLengths[index]}
          scaleLength={scaleLength}
          onPress={() => onEditPeriod(cycle)}
        />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          title={t('cycle.history.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ListRow
        icon={Plus}
        title={t('cycle.history.add')}
        onPress={() => onEditPeriod({ periodStart: null })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ statistics: { padding: spacing.md }, figure: { flexGrow: 1 } });
