import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { ExtractionError } from '../ExtractionError.js';
import { MAX_PROCESS_BYTES } from '../limits.js';

// WebAssembly memory never shrinks, so a process that has grown is replaced between jobs.
const MAX_IDLE_BYTES = 0.85 * MAX_PROCESS_BYTES;

const FORK_OPTIONS = {
  // The process parses untrusted files, so it inherits none of the server's settings.
  env: { ORT_DISABLE_TELEMETRY: '1', MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '1048576' },
  // Parallel garbage collection would wait for cores that the OCR threads occupy.
  execArgv: ['--max-semi-space-size=4', '--single-threaded-gc'],
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
};

function createExitError(exitCode, signal) {
  // Both the process's own watchdog and the kernel end it with SIGKILL when memory runs out.
  if (signal === 'SIGKILL') return new ExtractionError('out_of_memory');
  return new Error(`Extraction process exited with ${signal ?? `code ${exitCode}`}`);
}

/** Starts one extraction process. It takes one request at a time while `isRunning()`. */
export function startProcess(priority) {
  const child = fork(
    new URL('./childMain.js', import.meta.url),
    [String(process.pid)],
    FORK_OPTIONS,
  );
  // An unprivileged process can only increase the nice value that its child inherits.
  if (child.pid && priority > getPriority()) setPriority(child.pid, priority);
  const exitPromise = new Promise((resolve) => child.once('exit', resolve).once('error', resolve));
  let pendingRequest = null;
  let isRunning = true;

  function stopProcess(reason) {
    isRunning = false;
    pendingRequest?.reject(reason);
    child.kill('SIGKILL');
    return exitPromise;
  }

  function sendRequest(operation, parameters, timeoutMs) {
    const timer = setTimeout(() => stopProcess(new ExtractionError('timeout')), timeoutMs);
    return new Promise((resolve, reject) => {
      pendingRequest = { resolve, reject };
      child.send({ operation, parameters });
    }).finally(() => clearTimeout(timer));
  }

  child.on('message', ({ result, failure, error, isReusable, residentBytes }) => {
    if (failure) pendingRequest?.reject(new ExtractionError(failure.code, failure));
    else if (error) pendingRequest?.reject(error);
    else pendingRequest?.resolve(result);
    pendingRequest = null;
    if (!isReusable || residentBytes > MAX_IDLE_BYTES) stopProcess();
  });
  child.on('error', stopProcess);
  child.on('exit', (exitCode, signal) => stopProcess(createExitError(exitCode, signal)));

  return { isRunning: () => isRunning, sendRequest, stopProcess };
}
