import { addDays } from '@seedleaf/domain';
import { useQueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { useEffect } from 'react';
import { approvePlan } from '../../../backend/testing/protocols';
import { createFakeServer, renderScreen } from '../../testing';
import { useCycle, useCycleWrites } from '../features/cycle/queries';
import { useCheckTask, useTodayProtocol } from '../features/protocol/queries';
import { useUnsentWriteCount } from '../shared/offline';
import { useSessionActions, useToday, useUser } from '../shared/session';

const PERIOD_STARTS = ['2026-11-05', '2026-12-05', '2027-01-05'];
const NO_FAULTS = { latencyMs: 0, isOffline: false, errorStatus: null, dropsResponses: false };
const FAULTS = [
  {},
  { isOffline: true },
  { errorStatus: 500 },
  { errorStatus: 429 },
  { dropsResponses: true },
  { latencyMs: 700 },
  { latencyMs: 20_000 },
];

const createStep = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const stepArbitrary = fc.oneof(
  createStep(5, 'toggleTask', { taskIndex: fc.nat(2) }),
  createStep(5, 'savePeriod', {
    periodStart: fc.constantFrom(...PERIOD_STARTS),
    dayCount: fc.nat(5),
  }),
  createStep(3, 'deletePeriod', { periodStart: fc.constantFrom(...PERIOD_STARTS) }),
  createStep(5, 'setFault', { fault: fc.constantFrom(...FAULTS) }),
  createStep(4, 'advanceTime', { durationMs: fc.constantFrom(300, 1_000, 16_000) }),
  createStep(3, 'refetch'),
  createStep(2, 'restart'),
  createStep(1, 'expireToken'),
);

const advanceTime = ({ durationMs }) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const getPeriodEnds = ({ entries }) =>
  Object.fromEntries(entries.map(({ periodStart, periodEnd }) => [periodStart, periodEnd]));
const getTaskStates = ({ tasks }) => Object.fromEntries(tasks.map(({ key, done }) => [key, done]));

function MemberProbe({ onRender }) {
  const hooks = {
    ...useCycleWrites(),
    cycle: useCycle().cycle,
    protocol: useTodayProtocol().data,
    checkTask: useCheckTask(useToday()),
    queryClient: useQueryClient(),
    unsentWriteCount: useUnsentWriteCount(),
  };
  useEffect(() => onRender(hooks));
  return null;
}

function AppProbe({ onRender }) {
  const user = useUser();
  const { signIn } = useSessionActions();
  useEffect(() => onRender({ signIn }));
  return user && <MemberProbe onRender={onRender} />;
}

/** Drives the real cycle and protocol hooks, and tracks in `expected` what the member entered. */
async function runSteps(steps) {
  const server = createFakeServer();
  const member = await server.createMember();
  const plan = await approvePlan(
    { member, reviewer: await server.createStaff('reviewer') },
    { TSH: 2 },
  );
  const expected = { periodEnds: {}, taskStates: getTaskStates(plan) };
  const app = {};
  const renders = [];

  function recordRender(hooks) {
    Object.assign(app, hooks);
    if (hooks.cycle) renders.push([getPeriodEnds(hooks.cycle), { ...expected.periodEnds }]);
    if (hooks.protocol) renders.push([getTaskStates(hooks.protocol), { ...expected.taskStates }]);
  }
  const { restart } = await renderScreen(() => <AppProbe onRender={recordRender} />, {
    server,
    client: member,
  });

  const findEntry = (periodStart) =>
    app.cycle?.entries.find((entry) => entry.periodStart === periodStart);
  const handlers = {
    advanceTime,
    restart,
    setFault: ({ fault }) => Object.assign(server.switches, NO_FAULTS, fault),
    refetch: () => void app.queryClient.invalidateQueries(),
    toggleTask({ taskIndex }) {
      const task = app.protocol?.tasks[taskIndex];
      if (!task) return;
      expected.taskStates[task.key] = !task.done;
      act(() => app.checkTask(task, !task.done));
    },
    savePeriod({ periodStart, dayCount }) {
      if (!app.cycle) return;
      const periodEnd = dayCount > 0 ? addDays(periodStart, dayCount) : null;
      expected.periodEnds[periodStart] = periodEnd;
      act(() => app.savePeriod({ id: findEntry(periodStart)?.id, periodStart, periodEnd }));
    },
    deletePeriod({ periodStart }) {
      const entry = findEntry(periodStart);
      if (!entry) return;
      delete expected.periodEnds[periodStart];
      act(() => app.deletePeriod(entry.id));
    },
    async expireToken() {
      server.context.getTable('sessions').remove(({ token }) => token !== member.token);
      handlers.setFault({});
      await restart();
      await advanceTime({ durationMs: 1 });
      await act(() => app.signIn({ email: member.email, password: member.password }));
    },
  };

  for (const step of [
    ...steps,
    { type: 'setFault' },
    { type: 'advanceTime', durationMs: 120_000 },
    { type: 'refetch' },
  ]) {
    await advanceTime({ durationMs: 1 });
    await handlers[step.type](step);
  }
  await advanceTime({ durationMs: 1 });
  screen.unmount();

  for (const [shownState, expectedState] of renders) expect(shownState).toEqual(expectedState);
  expect(app.unsentWriteCount).toBe(0);
  const { body: serverCycle } = await member.get('/cycle');
  const { body: serverProtocol } = await member.get('/protocol/today');
  expect(app.cycle.entries).toEqual(serverCycle.entries);
  expect(app.protocol.tasks).toEqual(serverProtocol.tasks);
  expect({
    periodEnds: getPeriodEnds(serverCycle),
    taskStates: getTaskStates(serverProtocol),
  }).toEqual(expected);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('under random faults and restarts, every render shows the latest writes and the server ends equal', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  return fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270115, numRuns: 25 });
});
