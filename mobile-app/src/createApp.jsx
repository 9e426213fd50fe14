import { RootNavigator } from './navigation/RootNavigator';
import { AppShell } from './runtime/AppShell';

/** Returns the root component. `services` has the shape of `createDeviceServices`' result. */
export function createApp({ services }) {
  return function App() {
    return (
      <AppShell services={services}>
        <RootNavigator />
      </AppShell>
    );
  };
}
