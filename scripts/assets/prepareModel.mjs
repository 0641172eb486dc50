import { readGraph, writeGraph } from './tflite.mjs';

function keepOutputs(graph, positions) {
  const outputs = positions.map((position) => graph.outputs[position]);
  // Operators are stored in the order they run, so one pass from the end finds all that the outputs need.
  const needed = new Set(outputs);
  const operators = [];
  for (const operator of graph.operators.toReversed()) {
    if (!operator.outputs.some((tensor) => needed.has(tensor))) continue;
    operators.unshift(operator);
    for (const tensor of operator.inputs) needed.add(tensor);
  }
  return { ...graph, outputs, operators };
}

/** Two operators ahead of the model turn four-byte pixels into its three floats, which JavaScript does slowly. */
function takePixels(graph, order, black) {
  const shape = [...graph.inputShape.slice(0, 3), order.length];
  const mix = [...'rgb'].flatMap((wanted) =>
    [...order].map((got) => (got === wanted ? (1 - black) / 255 : 0)),
  );
  const added = [
    { name: 'pixels', type: 'uint8', shape },
    { name: 'levels', type: 'float32', shape },
    { name: 'mix', type: 'float32', shape: [3, 1, 1, order.length], values: mix },
    { name: 'black', type: 'float32', shape: [3], values: [black, black, black] },
  ];
  const [pixels, levels, weights, bias] = added.map((_, i) => graph.tensors.length + i);
  return {
    ...graph,
    input: pixels,
    tensors: [...graph.tensors, ...added],
    operators: [
      { kind: 'cast', inputs: [pixels], outputs: [levels] },
      { kind: 'conv', inputs: [levels, weights, bias], outputs: [graph.input] },
      ...graph.operators,
    ],
  };
}

/**
 * A copy of a .tflite model that computes only the `outputs` at these positions, from pixels whose bytes are in
 * `order`. `black` is what the model takes for a zero byte. White is 1.
 */
export function prepareModel({ file, outputs, black }, order) {
  return writeGraph(takePixels(keepOutputs(readGraph(file), outputs), order, black));
}
