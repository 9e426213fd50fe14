import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { radii, useTheme } from '../../theme';
import { useMotionDuration } from '../basics/useMotionDuration';
import { Card } from '../layout/Card';

const PULSE_KEYFRAMES = { from: { opacity: 0.5 }, '50%': { opacity: 1 }, to: { opacity: 0.5 } };

export function Skeleton({ width = '100%', height = 16, radius = radii.sm }) {
  const { colors } = useTheme();
  const animationDuration = useMotionDuration(1200);
  const animation = animationDuration > 0 && {
    animationName: PULSE_KEYFRAMES,
    animationDuration,
    animationIterationCount: 'infinite',
  };
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, animation]}
    />
  );
}

export function SkeletonCard({ lineCount = 3 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        <Skeleton width="45%" height={20} />
        {Array.from({ length: lineCount }, (_, index) => (
          <Skeleton key={index} width={index === lineCount - 1 ? '70%' : '100%'} height={14} />
        ))}
      </Card>
    </View>
  );
}
