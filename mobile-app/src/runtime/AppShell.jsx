import { useState } from 'react';
import { showToast, UiProvider } from '../shared/components';
import { createRuntime } from './createRuntime';
import { ErrorBoundary } from './ErrorBoundary';
import { RuntimeProvider } from './RuntimeProvider';
import { SessionScope } from './SessionScope';

const showWriteError = (message) => showToast({ tone: 'error', message });

/** Everything that a navigator needs above it. */
export function AppShell({ services, children }) {
  const [runtime] = useState(() => createRuntime({ services, onWriteError: showWriteError }));
  return (
    <RuntimeProvider runtime={runtime}>
      <UiProvider>
        <ErrorBoundary>
          <SessionScope>{children}</SessionScope>
        </ErrorBoundary>
      </UiProvider>
    </RuntimeProvider>
  );
}
