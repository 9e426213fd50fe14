import { countDaysBetween, getLastPeriodDay } from '@seedleaf/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, Text, usePrivacyMask } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';
import { MARK_KINDS } from '../calendarMarks';

const SIZE = 208;
const CENTER = SIZE / 2;
const RADIUS = 86;
const ARC_WIDTH = 20;
const ICON_SIZE = 12;

/** The point at `fraction` of a full turn, clockwise from the top. */
function getPoint(fraction) {
  const angle = 2 * Math.PI * fraction;
  return { cx: CENTER + RADIUS * Math.sin(angle), cy: CENTER - RADIUS * Math.cos(angle) };
}

function Arc({ startFraction, endFraction, color }) {
  const start = getPoint(startFraction);
  // An arc with equal endpoints is not drawn, so a single day needs a minimal length.
  const end = getPoint(Math.max(endFraction, startFraction + 0.001));
  const largeArcFlag = Number(endFraction - startFraction > 0.5);
  return (
    <Path
      d={`M ${start.cx} ${start.cy} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.cx} ${end.cy}`}
      stroke={color}
      strokeWidth={ARC_WIDTH}
      strokeLinecap="round"
      fill="none"
    />
  );
}

function ArcIcon({ kind, fraction }) {
  const { cx, cy } = getPoint(fraction);
  return (
    <View style={[styles.icon, { left: cx - ICON_SIZE / 2, top: cy - ICON_SIZE / 2 }]}>
      <Icon icon={MARK_KINDS[kind].icon} size={ICON_SIZE} color="onTone" strokeWidth={2.6} />
    </View>
  );
}

function DialMarks({ entry, prediction, cycleDay }) {
  const { colors } = useTheme();
  const getDayIndex = (date) => Math.max(countDaysBetween(entry.periodStart, date), 0);
  const dayCount = Math.max(getDayIndex(prediction.nextPeriodStart), cycleDay);
  // The gap keeps the last day clear of the first.
  const getIndexFraction = (dayIndex) => (0.94 * dayIndex) / (dayCount - 1);
  const getFraction = (date) => getIndexFraction(getDayIndex(date));

  return (
    <>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: dayCount }, (_, dayIndex) => (
          <Circle
            key={dayIndex}
            {...getPoint(getIndexFraction(dayIndex))}
            r={dayIndex < cycleDay ? 3 : 2}
            fill={dayIndex < cycleDay ? colors.primary : colors.inputBorder}
          />
        ))}
        <Arc
          startFraction={getFraction(prediction.fertileWindowStart)}
          endFraction={getFraction(prediction.fertileWindowEnd)}
          color={colors.rings.green}
        />
        <Arc
          startFraction={0}
          endFraction={getFraction(getLastPeriodDay(entry))}
          color={colors.rose}
        />
        <Circle
          {...getPoint(getIndexFraction(cycleDay - 1))}
          r={ARC_WIDTH / 2}
          stroke={colors.surface}
          strokeWidth={3}
          fill={colors.primary}
        />
      </Svg>
      <ArcIcon kind="period" fraction={0} />
      <ArcIcon kind="ovulation" fraction={getFraction(prediction.ovulationDate)} />
    </>
  );
}

/** The current cycle as a clock face: one dot a day, the period, the fertile window and today. */
export function CycleDial({ entry, prediction, cycleDay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { isMasked, maskText, maskLabel } = usePrivacyMask();
  const dayText = formatNumber(cycleDay);
  return (
    <View
      accessible
      role="img"
      aria-label={t('cycle.cycleDayNumber', { day: maskLabel(dayText) })}
      style={styles.dial}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          stroke={colors.tints.primary}
          strokeWidth={ARC_WIDTH}
          fill="none"
        />
      </Svg>
      {!isMasked && <DialMarks entry={entry} prediction={prediction} cycleDay={cycleDay} />}
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('cycle.cycleDay')}
      </Text>
      <Text variant="display" isTabular style={!isMasked && styles.day}>
        {maskText(dayText)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: { position: 'absolute' },
  day: { fontSize: 52, lineHeight: 60 },
});
