import { blendColors, withOpacity } from './color';

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const VIOLET = '#8B5CF6';

// Tints come from vivid hues. The darker shades that text needs would make them look grey.
const TINT_HUES = {
  primary: VIOLET,
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
  info: '#3498DB',
  rose: '#EC4899',
  neutral: '#8592A8',
};

const brandColors = { primarySolid: '#7C3AED', primaryDeep: '#6D28D9', onPrimary: WHITE };

const lightColors = {
  background: '#FDFBFD',
  surface: WHITE,
  fill: '#F5F5F5',
  text: '#1E293B',
  textSecondary: '#475569',
  textMuted: '#596C87',
  border: withOpacity(BLACK, 0.08),
  inputBorder: '#8E8E8E',
  track: '#EAE7F0',
  scrim: withOpacity(BLACK, 0.5),
  primary: '#7C3AED',
  success: '#0B7C57',
  warning: '#966005',
  error: '#D21212',
  info: '#1E71A9',
  rose: '#BE185D',
  neutral: '#475569',
  onTone: WHITE,
  rings: { violet: VIOLET, green: '#0EA170', blue: '#2D94DA', rose: '#EC4899' },
};

const darkColors = {
  background: '#0F071A',
  surface: '#1A1A2E',
  fill: '#16213E',
  text: '#F1F5F9',
  textSecondary: '#A1AFC4',
  textMuted: '#8F9DB1',
  border: withOpacity(WHITE, 0.14),
  inputBorder: '#6A6A85',
  track: '#32324D',
  scrim: withOpacity(BLACK, 0.7),
  primary: '#A78BFA',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#F87171',
  info: '#4AA8E8',
  rose: '#F472B6',
  neutral: '#A1AFC4',
  onTone: '#0F071A',
  rings: {
    violet: '#A78BFA',
    green: '#10B981',
    blue: '#3498DB',
    rose: '#F472B6',
  },
};

function createTheme({ isDark, colors, tintOpacity, glassOpacity, shadowColor }) {
  const createShadow = (offset, blur, opacity) => ({
    boxShadow: `0px ${offset}px ${blur}px ${withOpacity(shadowColor, opacity)}`,
  });
  // Opaque tints keep their contrast when one is drawn over another.
  const tints = Object.fromEntries(
    Object.entries(TINT_HUES).map(([tone, hue]) => [
      tone,
      blendColors(hue, colors.surface, tintOpacity),
    ]),
  );
  return {
    isDark,
    colors: { ...brandColors, ...colors, tints, glass: withOpacity(colors.surface, glassOpacity) },
    shadows: {
      card: createShadow(2, 8, 0.05),
      toast: createShadow(4, 16, 0.12),
      modal: createShadow(8, 30, 0.12),
    },
  };
}

export const themes = {
  light: createTheme({
    isDark: false,
    colors: lightColors,
    tintOpacity: 0.11,
    glassOpacity: 0.85,
    shadowColor: VIOLET,
  }),
  dark: createTheme({
    isDark: true,
    colors: darkColors,
    tintOpacity: 0.13,
    glassOpacity: 0.88,
    shadowColor: BLACK,
  }),
};
