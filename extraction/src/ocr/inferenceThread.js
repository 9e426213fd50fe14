/** Worker thread that runs both OCR models. Images are greyscale `{ data, width, height }`. */
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { createAlphabet, decodeFrames } from './decodeFrames.js';
import { fuseOperators } from './fuseOperators.js';
import { createListAttribute, decodeGraph } from './modelGraph.js';

const DETECTION_NORMALIZATION = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] };
const RECOGNITION_NORMALIZATION = { means: [0.5, 0.5, 0.5], deviations: [0.5, 0.5, 0.5] };
const HEIGHT_AXIS = 2;

/**
 * The recogniser is exported for lines 48 pixels high, by a pooling window of fixed height.
 * Averaging over the whole height instead admits shorter input, which costs proportionally less.
 */
function allowVariableHeight(graph) {
  const pooling = graph.nodes.find((node) => node.opType === 'AveragePool');
  if (!pooling) throw new Error(`${workerData.recognitionPath} is not a PP-OCR recogniser`);
  const rowMean = [`${pooling.output[0]}_row_mean`];
  graph.inputDimensions[HEIGHT_AXIS] = { dimParam: 'height' };
  graph.replaceNodes(
    [pooling],
    [
      {
        opType: 'ReduceMean',
        input: pooling.input,
        output: rowMean,
        attribute: [createListAttribute('axes', [HEIGHT_AXIS])],
      },
      {
        opType: 'AveragePool',
        input: rowMean,
        output: pooling.output,
        attribute: ['kernel_shape', 'strides'].map((name) => createListAttribute(name, [1, 2])),
      },
    ],
  );
}

async function createSession(modelPath, rewrites) {
  const graph = decodeGraph(await readFile(modelPath));
  for (const rewriteGraph of rewrites) rewriteGraph(graph);
  return InferenceSession.create(graph.encode(), { intraOpNumThreads: 1, enableMemPattern: false });
}

async function runSession(session, { data, width, height }, { means, deviations }) {
  const values = new Float32Array(means.length * data.length);
  means.forEach((mean, channel) => {
    const [scale, shift] = [1 / 255 / deviations[channel], mean / deviations[channel]];
    const offset = channel * data.length;
    for (let index = 0; index < data.length; index++) {
      values[offset + index] = data[index] * scale - shift;
    }
  });
  const input = new Tensor('float32', values, [1, means.length, height, width]);
  const outputs = await session.run({ [session.inputNames[0]]: input });
  return outputs[session.outputNames[0]];
}

const detector = await createSession(workerData.detectionPath, [fuseOperators]);
const recognizer = await createSession(workerData.recognitionPath, [
  fuseOperators,
  allowVariableHeight,
]);
const alphabet = createAlphabet(await readFile(workerData.dictionaryPath, 'utf8'));

const operations = {
  async detectText(image) {
    return (await runSession(detector, image, DETECTION_NORMALIZATION)).data;
  },
  async recognizeLine(image) {
    const { data, dims } = await runSession(recognizer, image, RECOGNITION_NORMALIZATION);
    if (dims.at(-1) !== alphabet.classCount) {
      throw new Error(
        `Recogniser has ${dims.at(-1)} classes, dictionary has ${alphabet.classCount}`,
      );
    }
    return decodeFrames(data, alphabet);
  },
};

parentPort.on('message', async ({ requestId, operation, image }) => {
  parentPort.postMessage({ requestId, result: await operations[operation](image) });
});
