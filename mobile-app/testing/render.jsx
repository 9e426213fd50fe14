import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { createAxiosAdapter, createFakeServer } from '../../dev/fake-server';
import { AppShell } from '../src/runtime/AppShell';
import { createRuntime } from '../src/runtime/createRuntime';
import { createTestServices } from './testServices';

configure({ asyncUtilTimeout: 15_000 });

const Stack = createNativeStackNavigator();

/** Leaves in the storage of `services` what an earlier launch would have left. */
async function prepareDevice({ server, services, client, preferences }) {
  const httpOptions = { adapter: createAxiosAdapter({ ...server, switches: {}, requests: [] }) };
  const runtime = createRuntime({ services: { ...services, httpOptions } });
  if (preferences) await runtime.preferences.update(preferences);
  if (!client) return;
  await runtime.session.actions.signIn({ email: client.email, password: client.password });
  services.localization.getTimeZone.mockReturnValue(runtime.session.store.getState().user.timeZone);
}

/** After `kill`, requests that are still in flight cannot write to the next launch's storage. */
function createAppProcess(services) {
  const keyValueStorage = { ...services.keyValueStorage };
  return {
    services: { ...services, keyValueStorage },
    kill() {
      keyValueStorage.setItem = () => new Promise(() => {});
    },
  };
}

async function renderRoot(createRootElement, options) {
  const server = options.server ?? createFakeServer();
  const client = options.client === undefined ? await server.createMember() : options.client;
  const services = options.services ?? createTestServices(server);
  await prepareDevice({ server, services, client, preferences: options.preferences });

  let appProcess;
  async function launchApp() {
    services.hideSplashScreen.mockClear();
    appProcess = createAppProcess(services);
    render(createRootElement(appProcess.services));
    await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled(), {
      interval: 5,
      timeout: 45_000,
    });
  }
  await launchApp();

  return {
    server,
    client,
    services,
    setOffline: (isOffline) =>
      act(async () => {
        server.switches.isOffline = isOffline;
        services.network.setConnected(!isOffline);
      }),
    async restart() {
      // Lets the storage writes that have already begun finish.
      await act(async () => {});
      screen.unmount();
      appProcess.kill();
      await launchApp();
    },
  };
}

/** Renders the whole app, signed in as `options.client`, against the fake `options.server`. */
export function renderApp(options = {}) {
  // Loaded on demand, so that a test of one screen does not load every feature.
  const { createApp } = jest.requireActual('../src/createApp');
  return renderRoot((services) => {
    const App = createApp({ services });
    return <App />;
  }, options);
}

/**
 * Renders `Screen` in a stack with `screens`. A navigation that the stack cannot handle is
 * recorded in the returned `navigatedRoutes`.
 */
export async function renderScreen(Screen, { params, screens = {}, ...options } = {}) {
  const navigatedRoutes = [];
  const recordAction = ({ type, payload }) =>
    navigatedRoutes.push({ name: payload?.name ?? type, params: payload?.params });

  const result = await renderRoot(
    (services) => (
      <AppShell services={services}>
        <NavigationContainer onUnhandledAction={recordAction}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppShell>
    ),
    options,
  );
  return { ...result, navigatedRoutes };
}
