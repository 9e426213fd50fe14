import { useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorScreen } from './ErrorScreen';
import { useHideSplashScreen } from './useHideSplashScreen';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  useHideSplashScreen();

  // If a cached response caused the error, rendering it again would fail again.
  function retryWithoutCache() {
    queryClient.removeQueries();
    onRetry();
  }

  return (
    <ErrorScreen
      title={t('system.crash.title')}
      message={t('system.crash.message')}
      action={{ label: t('common.retry'), onPress: retryWithoutCache }}
    />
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
