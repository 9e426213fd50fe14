import { EventEmitter } from 'node:events';

/**
 * Keeps two processes of `command` running. `events` emits each job that one of them starts under
 * the job's name, and `durationsMs` holds the latest duration of each.
 */
export async function startProcessPool(deployment, command, settings) {
  const readyProcesses = new Set();
  const events = new EventEmitter();
  const durationsMs = {};

  async function addProcess() {
    const handle = await deployment.startProcess(command, settings);
    handle.logEvents.on(
      'job started',
      ({ job }) => readyProcesses.has(handle) && events.emit(job, handle),
    );
    handle.logEvents.on('job completed', ({ job, durationMs }) => (durationsMs[job] = durationMs));
    readyProcesses.add(handle);
    handle.exitStatus.then(() => readyProcesses.delete(handle));
  }

  await Promise.all([addProcess(), addProcess()]);
  return {
    readyProcesses,
    events,
    durationsMs,

    /** Signals only the server, not its extraction process. Resolves to the exit status. */
    async replaceProcess(handle, signal) {
      readyProcesses.delete(handle);
      handle.child.kill(signal);
      const [exitStatus] = await Promise.all([handle.exitStatus, addProcess()]);
      return exitStatus;
    },
  };
}
