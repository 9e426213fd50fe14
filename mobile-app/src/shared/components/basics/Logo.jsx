import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const LEAF_PATH =
  'M91 14C67 10 50.5 24 53.5 46C58 38 65 32 73.5 28.5C56.5 43 49.5 59 49.5 82A2.75 2.75 0 0 0 55 82C55 71 56.5 62 61.5 53C80 53 92 38 91 14Z';

/** A seedling's pair of first leaves. `color` is a key of the theme's colours. */
export function Logo({ size, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill={colors[color]}>
        <Path d={LEAF_PATH} transform="matrix(-1 0 0 1 96 0)" fillOpacity={0.72} />
        <Path d={LEAF_PATH} />
      </Svg>
    </View>
  );
}
