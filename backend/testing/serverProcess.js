import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil.js';

const ROOT_DIRECTORY = new URL('../..', import.meta.url);

/** Runs `command` in the repository root, in a process group of its own, with only `settings`. */
export function spawnProcess([command, ...args], settings) {
  const { PATH, HOME } = process.env;
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { PATH, HOME, npm_config_update_notifier: 'false', ...settings },
    detached: true,
  });
  const logEntries = [];
  const handle = {
    child,
    logEntries,
    /** Emits each JSON log entry under its message. */
    logEvents: new EventEmitter(),
    /** Standard output and standard error. */
    output: '',
    hasExited: false,

    signalGroup(signal) {
      try {
        if (!handle.hasExited) process.kill(-child.pid, signal);
      } catch (error) {
        if (error.code !== 'ESRCH') throw error;
      }
    },

    /** Resolves to the first log entry with `fields`, or rejects if the process exits without one. */
    waitForLog: (fields) =>
      waitUntil(() => {
        const match = logEntries.find((entry) =>
          Object.entries(fields).every(([name, value]) => entry[name] === value),
        );
        if (match || !handle.hasExited) return match;
        throw new Error(`Exited without logging ${JSON.stringify(fields)}:\n${handle.output}`);
      }),
  };

  const killGroup = () => handle.signalGroup('SIGKILL');
  process.once('exit', killGroup);
  // `close` waits for every descendant that holds the pipes.
  handle.exitStatus = once(child, 'close').then(([exitCode, signal]) => {
    process.off('exit', killGroup);
    handle.hasExited = true;
    return exitCode ?? signal;
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      handle.output += `${line}\n`;
      if (!/^\{"level".*"\}$/.test(line)) return;
      const entry = JSON.parse(line);
      logEntries.push(entry);
      handle.logEvents.emit(entry.msg, entry);
    });
  }
  return handle;
}

// A signal's default action skips the `exit` listeners that end the detached groups.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
