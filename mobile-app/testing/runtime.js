import { QueryObserver } from '@tanstack/react-query';
import { createFakeServer } from '../../dev/fake-server';
import { createRuntime } from '../src/runtime/createRuntime';
import { createTestServices } from './testServices';

const CYCLE_REQUEST = { queryKey: ['cycle'], url: '/cycle' };

/** The app's runtime without any screen, signed in as `member` of a new fake server. */
export async function createTestDevice() {
  const server = createFakeServer();
  const member = await server.createMember({ displayName: 'Zoë Fictional' });
  const services = createTestServices(server);
  const onWriteError = jest.fn();
  let runtime;

  const getSessionState = () => runtime.session.store.getState();
  const getAccount = () => getSessionState().account;

  /** A cold start on the same storage. */
  async function launchApp() {
    if (runtime) getAccount().writeQueue.stop?.();
    runtime = createRuntime({ services, onWriteError });
    runtime.session.store.subscribe(({ account }) => account.writeQueue.start?.());
    await runtime.restore();
  }

  const signIn = ({ email, password }) => runtime.session.actions.signIn({ email, password });

  await launchApp();
  await signIn(member);
  return {
    server,
    member,
    services,
    onWriteError,
    launchApp,
    signIn,
    getAccount,
    getSessionState,
    getRuntime: () => runtime,

    logPeriod(periodStart) {
      const body = { id: services.createId(), periodStart };
      getAccount().writeQueue.enqueue({ ...CYCLE_REQUEST, method: 'POST', body });
    },

    /** Fetches and persists the cycle as `useQueuedQuery` does. */
    async fetchCycle() {
      const { queryClient, writeQueue } = getAccount();
      const queryFn = () => writeQueue.fetchSnapshot(CYCLE_REQUEST);
      const options = { queryKey: CYCLE_REQUEST.queryKey, queryFn, meta: { isPersisted: true } };
      return (await new QueryObserver(queryClient, options).refetch()).data;
    },
  };
}

export async function listPeriodStarts(client) {
  return (await client.get('/cycle')).body.entries.map(({ periodStart }) => periodStart).sort();
}
