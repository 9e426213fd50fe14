import { convertForDisplay, getDisplayValue } from '@seedleaf/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline, Rect } from 'react-native-svg';
import { Text } from '../../../shared/components';
import { useFormatters } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { radii, useTheme, withOpacity } from '../../../shared/theme';
import { getStatusStyle } from '../markerStyles';
import { useMarkerFormat } from '../useMarkerFormat';
import { computeChartLayout, listBounds, selectSpacedItems } from './chartLayout';

const PLOT_HEIGHT = 190;
const PLOT_INSET = 36;
const AXIS_WIDTH = 36;
const LABEL_HEIGHT = 16;
const DATE_LABEL_WIDTH = 80;
const VALUE_LABEL_WIDTH = 48;

export function getBandColors(colors) {
  return {
    referenceRange: withOpacity(colors.rings.blue, 0.14),
    optimalRange: withOpacity(colors.rings.green, 0.26),
  };
}

/** A result that needs attention is a triangle, and one with a comparator is hollow. */
function ChartPoint({ x, y, result }) {
  const { colors } = useTheme();
  const color = colors[getStatusStyle(result.status).tone];
  const [fill, stroke] = result.comparator ? [colors.surface, color] : [color, colors.surface];
  const paint = { fill, stroke, strokeWidth: 2, strokeLinejoin: 'round' };
  if (result.status !== 'attention') return <Circle cx={x} cy={y} r={6} {...paint} />;
  return <Polygon points={`${x},${y - 8} ${x + 8},${y + 6} ${x - 8},${y + 6}`} {...paint} />;
}

// Labels have fixed positions, so they do not scale; the history list repeats them in full.
function ChartLabel({ centerX, centerY, width, ...textProps }) {
  const position = { left: centerX - width / 2, top: centerY - LABEL_HEIGHT / 2, width };
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      allowFontScaling={false}
      isTabular
      style={[styles.label, position]}
      {...textProps}
    />
  );
}

/** Draws `results` (scored, newest first) over the ranges of the latest one. */
export function ChartPlot({ results, width }) {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { formatFigure, formatPrintedValue } = useMarkerFormat();
  const { unitSystem } = useUser();
  const [latest] = results;
  const ranges = [latest.referenceRange, latest.optimalRange];
  const size = { width: width - AXIS_WIDTH, height: PLOT_HEIGHT };
  const layout = computeChartLayout({ ...size, results, ranges, inset: PLOT_INSET });
  const pointsByPriority = [layout.points.at(-1), ...layout.points];
  const selectPoints = (minGap) => selectSpacedItems(pointsByPriority, ({ x }) => x, minGap);

  return (
    <View style={styles.plot}>
      <View style={[styles.canvas, { borderColor: colors.border }]}>
        <Svg {...size}>
          {Object.entries(getBandColors(colors))
            .filter(([name]) => latest[name])
            .map(([name, color]) => (
              <G key={name}>
                {/* The opaque layer keeps overlapping bands the same colour as their legend. */}
                <Rect width={size.width} fill={colors.surface} {...layout.getBand(latest[name])} />
                <Rect width={size.width} fill={color} {...layout.getBand(latest[name])} />
              </G>
            ))}
          <Polyline
            points={layout.linePoints}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {layout.points.map((point) => (
            <ChartPoint key={point.result.id} {...point} />
          ))}
        </Svg>
      </View>
      {selectSpacedItems(listBounds(ranges), layout.getY, LABEL_HEIGHT - 2).map((bound) => (
        <ChartLabel
          key={bound}
          centerX={-AXIS_WIDTH / 2 - 4}
          centerY={layout.getY(bound)}
          width={AXIS_WIDTH}
          align="right"
        >
          {formatFigure(convertForDisplay(latest.markerCode, bound, unitSystem))}
        </ChartLabel>
      ))}
      {selectPoints(VALUE_LABEL_WIDTH).map(({ x, y, result }) => (
        <ChartLabel
          key={result.id}
          centerX={x}
          centerY={y - 16}
          width={VALUE_LABEL_WIDTH}
          color="text"
        >
          {formatPrintedValue({ ...getDisplayValue(result, unitSystem), unit: null })}
        </ChartLabel>
      ))}
      {selectPoints(DATE_LABEL_WIDTH).map(({ x, result }) => (
        <ChartLabel
          key={result.id}
          centerX={x}
          centerY={PLOT_HEIGHT + LABEL_HEIGHT}
          width={DATE_LABEL_WIDTH}
        >
          {formatDate(result.measuredOn)}
        </ChartLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: AXIS_WIDTH, height: PLOT_HEIGHT + 1.5 * LABEL_HEIGHT },
  canvas: { borderRadius: radii.sm, borderWidth: 1, overflow: 'hidden' },
  label: { position: 'absolute' },
});
