import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A seedling's pair of first leaves. `color` is a key of the theme's colours. */
export function Logo({ size, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill={colors[color]}>
        <Path d="M42 57C22 59 8 47 8 27C28 25 43 36 42 57Z" fillOpacity={0.72} />
        <Path d="M88 13C89 37 76 52 56 53C53 60 52 69 52 81A3.25 3.25 0 0 1 45.5 81C45.5 60 52 44 68 31C60 34 53 40 48 47C45 26 62 11 88 13Z" />
      </Svg>
    </View>
  );
}
