import { resolveModelFiles } from '../ocr/modelFiles.js';
import { startProcess } from './startProcess.js';

const DEFAULT_TIMEOUT_MS = 120_000;

const createClosedError = () => new Error('Extractor is closed');

/**
 * Creates a pool of `processCount` extraction processes, each with a memory limit and a timeout
 * per job. A process starts at `warmUp()` or with its first job, and is replaced when it dies.
 * Throws at once when `modelDirectory` lacks a model file.
 */
export function createExtractor({
  modelDirectory,
  processCount = 1,
  timeoutMs = DEFAULT_TIMEOUT_MS,
} = {}) {
  resolveModelFiles(modelDirectory);
  const slots = Array.from({ length: processCount }, () => ({ child: null }));
  const idleSlots = [...slots];
  const slotWaiters = [];
  let isClosed = false;

  async function runRequest(operation, parameters, requestTimeoutMs) {
    const slot = idleSlots.pop() ?? (await new Promise((resolve) => slotWaiters.push(resolve)));
    try {
      if (isClosed) throw createClosedError();
      if (!slot.child?.isRunning()) slot.child = startProcess();
      return await slot.child.sendRequest(
        operation,
        { ...parameters, modelDirectory },
        requestTimeoutMs,
      );
    } finally {
      if (slotWaiters.length > 0) slotWaiters.shift()(slot);
      else idleSlots.push(slot);
    }
  }

  return {
    /** Resolves to `{ collectedOn, rows }`, as `extractReport` does. */
    extract: (fileBuffers, { includeCrops = true } = {}) =>
      runRequest('extract', { fileBuffers, includeCrops }, timeoutMs),

    /** Starts every process and loads PDFium and the OCR models. */
    async warmUp() {
      await Promise.all(slots.map(() => runRequest('warmUp', {}, DEFAULT_TIMEOUT_MS)));
    },

    /** Ends every process. Running and queued jobs reject with a plain Error. */
    async close() {
      isClosed = true;
      await Promise.all(slots.map(({ child }) => child?.stopProcess(createClosedError())));
    },
  };
}
