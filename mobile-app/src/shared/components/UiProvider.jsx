import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { I18nProvider } from '../i18n';
import { usePreference } from '../preferences';
import { ThemeProvider, useTheme } from '../theme';
import { OverlayLayer } from './overlays/OverlayLayer';
import { ToastController } from './overlays/Toast';

function RootView({ children }) {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayLayer>{children}</OverlayLayer>
      <ToastController />
    </GestureHandlerRootView>
  );
}

export function UiProvider({ children }) {
  const [themeMode] = usePreference('themeMode');
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nProvider>
        <ThemeProvider preference={themeMode}>
          <RootView>{children}</RootView>
        </ThemeProvider>
      </I18nProvider>
    </SafeAreaProvider>
  );
}
