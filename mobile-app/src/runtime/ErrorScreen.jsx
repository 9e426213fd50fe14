import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../shared/components';
import { i18n } from '../shared/i18n';
import { spacing, useTheme } from '../shared/theme';

/** Replaces the whole app. Without an `action`, it needs no provider above it. */
export function ErrorScreen(stateProps) {
  const { colors, isDark } = useTheme();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState icon={TriangleAlert} tone="warning" headingLevel={1} {...stateProps} />
    </ScrollView>
  );
}

/** Returns the root component of a build that must not run, for the technical `reason`. */
export function createConfigurationErrorApp(reason) {
  return function ConfigurationErrorApp() {
    return (
      <ErrorScreen
        title={i18n.t('system.configurationError.title')}
        message={i18n.t('system.configurationError.message', { reason })}
      />
    );
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
