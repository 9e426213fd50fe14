import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { fuseOperators } from './fuseOperators.js';
import { resolveModelFiles } from './modelFiles.js';
import { decodeGraph } from './modelGraph.js';

async function runModel(modelBytes) {
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: 1 });
  const values = Float32Array.from({ length: 3 * 48 * 96 }, (_, index) => Math.sin(0.37 * index));
  const outputs = await session.run({ x: new Tensor('float32', values, [1, 3, 48, 96]) });
  return outputs[session.outputNames[0]].data;
}

test('the fused recogniser gives the probabilities of the original', async () => {
  const modelBytes = await readFile(resolveModelFiles().recognitionPath);
  const graph = decodeGraph(modelBytes);
  fuseOperators(graph);
  assert.equal(graph.nodes.filter((node) => node.opType === 'Clip').length, 0);

  const [expected, actual] = [await runModel(modelBytes), await runModel(graph.encode())];
  assert.ok(expected.every((value, index) => Math.abs(value - actual[index]) < 1e-3));
});
