import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { usePrivacyMask } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';
import { computeChartLayout } from './chartLayout';

const SIZE = { width: 48, height: 26 };

/** A decorative trend of one marker's `results`; the text beside it states the values. */
export function Sparkline({ results }) {
  const { colors } = useTheme();
  const { isMasked } = usePrivacyMask();
  if (isMasked || results.length < 2) return null;
  // Including zero in the scale keeps a small change from looking dramatic.
  const ranges = [{ low: 0, high: null }];
  const { points, linePoints } = computeChartLayout({ ...SIZE, results, ranges, inset: 4 });
  const { x, y } = points.at(-1);
  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.rings.violet}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={x} cy={y} r={3} fill={colors.primary} />
      </Svg>
    </View>
  );
}
