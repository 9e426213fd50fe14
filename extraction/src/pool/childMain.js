/** Entry point of an extraction process, which answers one request at a time. */
import { Worker } from 'node:worker_threads';
import { ExtractionError } from '../ExtractionError.js';
import { extractReport } from '../extractReport.js';
import { getOcrEngine } from '../ocr/engine.js';
import { loadPdfium } from '../pdf/pdfium.js';

const operations = {
  extract: ({ fileBuffers, ...options }) => extractReport(fileBuffers, options),
  async warmUp({ modelDirectory }) {
    await Promise.all([loadPdfium(), getOcrEngine(modelDirectory).warmUp()]);
  },
};

async function handleRequest({ operation, parameters }) {
  try {
    return { result: await operations[operation](parameters), isReusable: true };
  } catch (error) {
    if (error instanceof ExtractionError) {
      return { failure: { code: error.code, pageNumber: error.pageNumber }, isReusable: true };
    }
    // PDFium traps on some malformed files, which leaves its heap in an unknown state.
    if (error instanceof WebAssembly.RuntimeError) return { failure: { code: 'file_damaged' } };
    return { error };
  }
}

const workerData = { parentPid: Number(process.argv[2]) };
new Worker(new URL('./watchdogThread.js', import.meta.url), { workerData, execArgv: [] }).unref();

// A signal to the process group must not interrupt a job that the parent is draining.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

process.on('message', async (request) => {
  process.send({ ...(await handleRequest(request)), residentBytes: process.memoryUsage.rss() });
});
