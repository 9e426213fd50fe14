import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

export const createFloatAttribute = (name, f) => ({
  name,
  f,
  type: AttributeProto.AttributeType.FLOAT,
});
export const createIntegerAttribute = (name, i) => ({
  name,
  i,
  type: AttributeProto.AttributeType.INT,
});
export const createListAttribute = (name, ints) => ({
  name,
  ints,
  type: AttributeProto.AttributeType.INTS,
});

/** Decodes an ONNX model for editing. `nodes` is mutable and stays in topological order. */
export function decodeGraph(modelBytes) {
  const model = ModelProto.decode(modelBytes);
  const { node: nodes, initializer: initializers } = model.graph;
  const tensors = new Map(initializers.map((tensor) => [tensor.name, tensor]));
  for (const node of nodes) {
    if (node.opType === 'Constant') tensors.set(node.output[0], node.attribute[0].t);
  }

  return {
    nodes,
    inputDimensions: model.graph.input[0].type.tensorType.shape.dim,
    outputDimensions: model.graph.output[0].type.tensorType.shape.dim,

    getConsumers: (node) => nodes.filter(({ input }) => input.includes(node.output[0])),

    /** Returns `{ shape, values }` of a constant float tensor, or null for any other `name`. */
    readConstant(name) {
      const tensor = tensors.get(name);
      if (tensor?.dataType !== TensorProto.DataType.FLOAT) return null;
      const values = tensor.rawData.length
        ? new Float32Array(new Uint8Array(tensor.rawData).buffer)
        : Float32Array.from(tensor.floatData);
      return { shape: tensor.dims.map(Number), values };
    },

    /** Adds a constant float tensor and returns its name. */
    addConstant({ shape, values }) {
      const name = `constant_${tensors.size}`;
      const rawData = new Uint8Array(values.buffer);
      const tensor = { name, dims: shape, dataType: TensorProto.DataType.FLOAT, rawData };
      tensors.set(name, tensor);
      initializers.push(tensor);
      return name;
    },

    /** Puts `replacements` at the position of the last of `removedNodes`. */
    replaceNodes(removedNodes, replacements) {
      nodes.splice(nodes.indexOf(removedNodes.at(-1)), 0, ...replacements);
      for (const node of removedNodes) nodes.splice(nodes.indexOf(node), 1);
    },

    encode() {
      const usedNames = new Set(nodes.flatMap((node) => node.input));
      const graph = {
        ...model.graph,
        node: nodes.filter((node) => node.opType !== 'Constant' || usedNames.has(node.output[0])),
        initializer: initializers.filter((tensor) => usedNames.has(tensor.name)),
      };
      return ModelProto.encode({ ...model, graph }).finish();
    },
  };
}
