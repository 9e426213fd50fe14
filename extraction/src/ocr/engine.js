import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { resolveModelFiles } from './modelFiles.js';

// Single-threaded sessions on separate lines scale better than one multi-threaded session.
const THREAD_COUNT = Math.min(2, availableParallelism());
const BLANK_IMAGE = { data: new Uint8Array(32 * 32), width: 32, height: 32 };

const enginesByDirectory = new Map();

function startThread(modelFiles, onError) {
  const worker = new Worker(new URL('./inferenceThread.js', import.meta.url), {
    workerData: modelFiles,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  });
  const pendingRequests = new Map();
  let nextRequestId = 0;
  let failure = null;
  const thread = { pendingPixelCount: 0, sendRequest };

  async function sendRequest(operation, image) {
    if (failure) throw failure;
    const requestId = nextRequestId++;
    thread.pendingPixelCount += image.data.length;
    worker.ref();
    try {
      return await new Promise((resolve, reject) => {
        pendingRequests.set(requestId, { resolve, reject });
        worker.postMessage({ requestId, operation, image });
      });
    } finally {
      thread.pendingPixelCount -= image.data.length;
      pendingRequests.delete(requestId);
      if (pendingRequests.size === 0) worker.unref();
    }
  }

  worker.on('message', ({ requestId, result }) => pendingRequests.get(requestId)?.resolve(result));
  worker.on('error', (error) => {
    failure = error;
    onError();
    for (const { reject } of pendingRequests.values()) reject(error);
  });
  worker.unref();
  return thread;
}

function createEngine(modelDirectory) {
  const modelFiles = resolveModelFiles(modelDirectory);
  const threads = Array.from({ length: THREAD_COUNT }, () =>
    startThread(modelFiles, () => enginesByDirectory.delete(modelDirectory)),
  );
  const selectThread = () =>
    threads.reduce((best, thread) =>
      thread.pendingPixelCount < best.pendingPixelCount ? thread : best,
    );

  return {
    threadCount: THREAD_COUNT,
    warmUp: () =>
      Promise.all(threads.map((thread) => thread.sendRequest('recognizeLine', BLANK_IMAGE))),
    /** Resolves to the probability of text at each pixel. Both sides must be multiples of 32. */
    detectText: (image) => selectThread().sendRequest('detectText', image),
    /** Resolves to the characters of one line (see `decodeFrames`). */
    recognizeLine: (image) => selectThread().sendRequest('recognizeLine', image),
  };
}

/** Returns the process's OCR engine for `modelDirectory`. An idle engine does not prevent exit. */
export function getOcrEngine(modelDirectory) {
  if (!enginesByDirectory.has(modelDirectory)) {
    enginesByDirectory.set(modelDirectory, createEngine(modelDirectory));
  }
  return enginesByDirectory.get(modelDirectory);
}
