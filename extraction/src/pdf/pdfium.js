import { readFile } from 'node:fs/promises';
import { init } from '@embedpdf/pdfium';
import { ExtractionError } from '../ExtractionError.js';

const OUTPUT_BYTES = 32;

let pdfiumPromise;

async function initializePdfium() {
  const wasmBinary = await readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')));
  const { pdfium: runtime, ...functions } = await init({ wasmBinary });
  functions.PDFiumExt_Init();

  function allocateMemory(byteCount) {
    const pointer = runtime.wasmExports.malloc(byteCount);
    if (!pointer) throw new ExtractionError('out_of_memory');
    return pointer;
  }

  const wrapNumeric = (name, argumentCount) =>
    runtime.cwrap(name, 'number', Array(argumentCount).fill('number'));
  const outputPointer = allocateMemory(OUTPUT_BYTES);
  // The heap views are replaced whenever the WebAssembly memory grows, so they are never cached.
  return {
    ...functions,
    // These run once per character. Emscripten calls only all-numeric signatures directly.
    FPDFText_GetLooseCharBox: wrapNumeric('FPDFText_GetLooseCharBox', 3),
    FPDFText_GetCharOrigin: wrapNumeric('FPDFText_GetCharOrigin', 4),
    allocateMemory,
    freeMemory: runtime.wasmExports.free,
    getBytes: (pointer, byteCount) => runtime.HEAPU8.subarray(pointer, pointer + byteCount),
    outputPointer,
    readFloat: (index) => runtime.HEAPF32[outputPointer / 4 + index],
    readDouble: (index) => runtime.HEAPF64[outputPointer / 8 + index],
    readInteger: (index) => runtime.HEAPU32[outputPointer / 4 + index],
    outputPointers: [0, 4, 8, 12].map((offset) => outputPointer + offset),
  };
}

/**
 * Returns PDFium's C functions with memory helpers. A C function writes its output parameters to
 * `outputPointer` (or to four 32-bit `outputPointers`), where the `read*` helpers find them.
 */
export function loadPdfium() {
  pdfiumPromise ??= initializePdfium();
  return pdfiumPromise;
}
