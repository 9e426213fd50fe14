import { createFloatAttribute, createIntegerAttribute, createListAttribute } from './modelGraph.js';

const HARD_SWISH_OPERATORS = ['Add', 'Clip', 'Mul', 'Div'];

function readScalar(graph, node) {
  const constant = node.input.map(graph.readConstant).find(Boolean);
  return constant?.values.length === 1 ? constant.values[0] : null;
}

/** Returns the chain of first consumers after `node` when its operators are `opTypes`. */
function matchChain(graph, node, opTypes) {
  const chain = [];
  for (const opType of opTypes) {
    const [consumer] = graph.getConsumers(chain.at(-1) ?? node);
    if (consumer?.opType !== opType) return null;
    chain.push(consumer);
  }
  const consumers = [node, ...chain.slice(0, -1)].flatMap(graph.getConsumers);
  return consumers.every((consumer) => chain.includes(consumer)) ? chain : null;
}

/** Matches `scale * x + offset` with scalar operands after `node`. */
function matchAffine(graph, node) {
  const chain = matchChain(graph, node, ['Mul', 'Add']);
  if (!chain) return null;
  const [scale, offset] = chain.map((chainNode) => readScalar(graph, chainNode));
  return scale === null || offset === null ? null : { chain, scale, offset };
}

function foldAffine(graph, convolution) {
  const affine = convolution.input[2] && matchAffine(graph, convolution);
  if (!affine) return;
  const [weights, bias] = convolution.input.slice(1).map(graph.readConstant);
  for (let index = 0; index < weights.values.length; index++) weights.values[index] *= affine.scale;
  bias.values = bias.values.map((value) => value * affine.scale + affine.offset);
  convolution.input = [convolution.input[0], graph.addConstant(weights), graph.addConstant(bias)];
  convolution.output = affine.chain.at(-1).output;
  graph.replaceNodes(affine.chain, []);
}

/** A 1x1 depthwise convolution stays in ONNX Runtime's blocked layout; Mul and Add leave it. */
function createAffineConvolution(graph, { input, output, channelCount, scale, offset }) {
  const addFilled = (shape, value) =>
    graph.addConstant({ shape, values: new Float32Array(channelCount).fill(value) });
  return {
    opType: 'Conv',
    input: [input, addFilled([channelCount, 1, 1, 1], scale), addFilled([channelCount], offset)],
    output: [output],
    attribute: [
      createIntegerAttribute('group', channelCount),
      createListAttribute('kernel_shape', [1, 1]),
    ],
  };
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)` and returns the product node. */
function fuseHardSwish(graph, convolution, channelCount) {
  const chain = matchChain(graph, convolution, HARD_SWISH_OPERATORS);
  if (!chain || readScalar(graph, chain[0]) !== 3 || readScalar(graph, chain[3]) !== 6) return null;
  const [input, copy, gate, , output] = [convolution, ...chain].map((node) => node.output[0]);
  const product = { opType: 'Mul', input: [input, gate], output: [output] };
  graph.replaceNodes(chain, [
    // ONNX Runtime fuses an activation only into a convolution that has no other consumer.
    createAffineConvolution(graph, { input, output: copy, channelCount, scale: 1, offset: 0 }),
    {
      opType: 'HardSigmoid',
      input: [copy],
      output: [gate],
      attribute: [createFloatAttribute('alpha', 1 / 6), createFloatAttribute('beta', 0.5)],
    },
    product,
  ]);
  return product;
}

function fuseTrailingAffine(graph, activation, channelCount) {
  const affine = matchAffine(graph, activation);
  if (!affine) return;
  const { chain, scale, offset } = affine;
  const [input, output] = [activation.output[0], chain[1].output[0]];
  const [next] = matchChain(graph, chain[1], ['Conv']) ?? [];
  const [weights, bias] = next?.input.slice(1).map(graph.readConstant) ?? [];
  if (!bias || weights.shape.slice(1).join() !== `${channelCount},1,1`) {
    const options = { input, output, channelCount, scale, offset };
    graph.replaceNodes(chain, [createAffineConvolution(graph, options)]);
    return;
  }
  // A pointwise convolution has no padding, so it absorbs the affine exactly.
  for (let index = 0; index < weights.values.length; index++) {
    bias.values[Math.floor(index / channelCount)] += weights.values[index] * offset;
    weights.values[index] *= scale;
  }
  next.input = [input, graph.addConstant(weights), graph.addConstant(bias)];
  graph.replaceNodes(chain, []);
}

/**
 * Fuses the eight elementwise operators that follow each convolution in the exported PP-OCRv4
 * backbones, which ONNX Runtime runs separately. Outputs are equal up to rounding.
 */
export function fuseOperators(graph) {
  for (const convolution of graph.nodes.filter((node) => node.opType === 'Conv')) {
    const [channelCount] = graph.readConstant(convolution.input[1]).shape;
    foldAffine(graph, convolution);
    const activation = fuseHardSwish(graph, convolution, channelCount);
    if (activation) fuseTrailingAffine(graph, activation, channelCount);
  }
}
