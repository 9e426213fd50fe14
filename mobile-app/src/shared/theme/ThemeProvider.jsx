import { createContext, useContext, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { themes } from './themes';

const ThemeContext = createContext(themes.light);

function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      secondaryContainer: colors.tints.primary,
      onSecondaryContainer: colors.primary,
      outline: colors.inputBorder,
      error: colors.error,
    },
  };
}

const paperThemes = { light: createPaperTheme(themes.light), dark: createPaperTheme(themes.dark) };

/** `preference` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    // Keyboards and native pickers follow this override. react-native-web does not implement it.
    Appearance.setColorScheme?.(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={themes[scheme]}>
      <PaperProvider theme={paperThemes[scheme]}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
