/**
 * Worker thread that decodes one HEIC file and exits, which is the only way to release the
 * decoder's WebAssembly memory. An image over the pixel limit is posted without `data`.
 */
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';
import { MAX_PIXEL_COUNT } from '../limits.js';

const [{ width, height, decode }] = await decodeHeic.all({ buffer: workerData });
const { data } = width * height > MAX_PIXEL_COUNT ? {} : await decode();
parentPort.postMessage({ data, width, height, channels: 4 }, data && [data.buffer]);
