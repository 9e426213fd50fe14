import { resolveModelFiles } from '../ocr/modelFiles.js';
import { startProcess } from './startProcess.js';

const DEFAULT_TIMEOUT_MS = 120_000;

const createClosedError = () => new Error('Extractor is closed');

/**
 * Creates a pool of `processCount` extraction processes, each with a memory limit and a timeout
 * per job. A process starts at `warmUp()` or with its first job, and is replaced when it dies.
 * `priority` is the processes' nice value, as in `os.constants.priority`.
 * Throws at once when `modelDirectory` lacks a model file.
 */
export function createExtractor({
  modelDirectory,
  processCount = 1,
  priority,
  timeoutMs = DEFAULT_TIMEOUT_MS,
} = {}) {
  resolveModelFiles(modelDirectory);
  const slots = Array.from({ length: processCount }, () => ({ child: null }));
  const idleSlots = [...slots];
  const slotWaiters = [];
  let isWarm = false;
  let isClosed = false;

  async function runInSlot(slot, request) {
    if (isClosed) throw createClosedError();
    const isNewProcess = !slot.child?.isRunning();
    if (isNewProcess) slot.child = startProcess(priority);
    try {
      return await slot.child.sendRequest(...request);
    } catch (error) {
      // Loaded models and earlier jobs count towards the limit, so only a new process is decisive.
      if (error.code === 'out_of_memory' && !isNewProcess) return runInSlot(slot, request);
      throw error;
    }
  }

  async function runRequest(operation, parameters, requestTimeoutMs) {
    const slot = idleSlots.pop() ?? (await new Promise((resolve) => slotWaiters.push(resolve)));
    try {
      return await runInSlot(slot, [
        operation,
        { ...parameters, modelDirectory },
        requestTimeoutMs,
      ]);
    } finally {
      if (slotWaiters.length > 0) slotWaiters.shift()(slot);
      else idleSlots.push(slot);
    }
  }

  const warmUpProcess = () => runRequest('warmUp', {}, DEFAULT_TIMEOUT_MS);

  return {
    /** Resolves to `{ collectedOn, rows }`, as `extractReport` does. */
    async extract(fileBuffers, { includeCrops = true } = {}) {
      try {
        return await runRequest('extract', { fileBuffers, includeCrops }, timeoutMs);
      } finally {
        // A failure to warm the replacement recurs in the next job, which reports it.
        if (isWarm && idleSlots.at(-1)?.child?.isRunning() === false)
          warmUpProcess().catch(() => {});
      }
    },

    /** Starts every process and loads PDFium and the OCR models, also in later replacements. */
    async warmUp() {
      await Promise.all(slots.map(warmUpProcess));
      isWarm = true;
    },

    /** Ends every process. Running and queued jobs reject with a plain Error. */
    async close() {
      isClosed = true;
      await Promise.all(slots.map(({ child }) => child?.stopProcess(createClosedError())));
    },
  };
}
