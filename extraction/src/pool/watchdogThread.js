/**
 * Worker thread that kills its process when the memory limit is reached or the parent has died.
 * It runs even while the main thread is blocked in a decoder.
 */
import { workerData } from 'node:worker_threads';
import { MAX_PROCESS_BYTES } from '../limits.js';

const POLL_INTERVAL_MS = 20;
// Leaves room for what a decoder can allocate between two polls.
const MAX_RESIDENT_BYTES = 0.97 * MAX_PROCESS_BYTES;

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES || process.ppid !== workerData.parentPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, POLL_INTERVAL_MS);
