// Field numbers in TensorFlow Lite's schema.fbs.
const MODEL_SUBGRAPHS = 2;
const SUBGRAPH_OUTPUTS = 2;
const SUBGRAPH_OPERATORS = 3;
const OPERATOR_INPUTS = 1;
const OPERATOR_OUTPUTS = 2;

/**
 * A copy of a .tflite model that computes only the outputs at the given positions. The weights are untouched, so
 * those outputs are the same to the bit. Both edits shorten a FlatBuffers vector, which can be done in place.
 */
export function pruneModel(model, keptOutputs) {
  const bytes = Buffer.from(model);
  const follow = (at) => at + bytes.readUInt32LE(at);
  const vectorOf = (table, field) =>
    follow(table + bytes.readUInt16LE(table - bytes.readInt32LE(table) + 4 + 2 * field));
  const slotsOf = (vector) =>
    Array.from({ length: bytes.readUInt32LE(vector) }, (_, i) => vector + 4 + 4 * i);
  const intsOf = (table, field) => slotsOf(vectorOf(table, field)).map((slot) => bytes.readInt32LE(slot));
  const rewrite = (vector, items, encode) => {
    bytes.writeUInt32LE(items.length, vector);
    slotsOf(vector).forEach((slot, i) => bytes.writeInt32LE(encode(items[i], slot), slot));
  };

  const graph = follow(slotsOf(vectorOf(follow(0), MODEL_SUBGRAPHS))[0]);
  const outputs = keptOutputs.map((position) => intsOf(graph, SUBGRAPH_OUTPUTS)[position]);

  // Operators are stored in the order they run, so one pass from the end finds all that the outputs need.
  const needed = new Set(outputs);
  const operators = [];
  for (const operator of slotsOf(vectorOf(graph, SUBGRAPH_OPERATORS)).map(follow).reverse()) {
    if (!intsOf(operator, OPERATOR_OUTPUTS).some((tensor) => needed.has(tensor))) continue;
    operators.unshift(operator);
    for (const tensor of intsOf(operator, OPERATOR_INPUTS)) needed.add(tensor);
  }

  rewrite(vectorOf(graph, SUBGRAPH_OUTPUTS), outputs, (tensor) => tensor);
  rewrite(vectorOf(graph, SUBGRAPH_OPERATORS), operators, (operator, slot) => operator - slot);
  return bytes;
}
