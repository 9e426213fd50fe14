import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../shared/components';
import { spacing, useTheme } from '../shared/theme';
import { useHideSplashScreen } from './useHideSplashScreen';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  useHideSplashScreen();

  // If a cached response caused the error, rendering it again would fail again.
  function retryWithoutCache() {
    queryClient.removeQueries();
    onRetry();
  }

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('system.crash.title')}
        message={t('system.crash.message')}
        action={{ label: t('common.retry'), onPress: retryWithoutCache }}
      />
    </ScrollView>
  );
}

/** Replaces `children` with a screen that offers to remount them after a render error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
