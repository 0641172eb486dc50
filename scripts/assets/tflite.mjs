// Reads and writes the graph of a .tflite file. The numbers are those of TensorFlow Lite's schema.fbs.
import { Builder } from 'flatbuffers';

const MODEL = { version: 0, operatorCodes: 1, subgraphs: 2, buffers: 4, metadata: 6 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const TENSOR = { shape: 0, type: 1, buffer: 2, name: 3 };
const OPERATOR = { code: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
const OPERATOR_CODE = { shortCode: 0, code: 3 };
const BUFFER = { data: 0 };
const SCHEMA_VERSION = 3;
const MOST_FIELDS = 7;
const WEIGHT_ALIGNMENT = 16;
const TYPES = { float32: 0, uint8: 3 };
/** A new convolution has strides of 1, and no activation. */
const KINDS = { conv: { code: 3, optionsType: 1, strides: [1, 2] }, cast: { code: 53 } };

/** Every part that is read has `at`, its place in the file. Tensors are named by their positions in `tensors`. */
export function readGraph(file) {
  const follow = (at) => at + file.readUInt32LE(at);
  const slotsOf = (table, field) => {
    const vector = follow(table + file.readUInt16LE(table - file.readInt32LE(table) + 4 + 2 * field));
    return Array.from({ length: file.readUInt32LE(vector) }, (_, i) => vector + 4 + 4 * i);
  };
  const intsOf = (table, field) => slotsOf(table, field).map((slot) => file.readInt32LE(slot));
  const partsOf = (table, field) => slotsOf(table, field).map((slot) => ({ at: follow(slot) }));

  const model = follow(0);
  const [{ at: graph }] = partsOf(model, MODEL.subgraphs);
  const tensors = partsOf(graph, SUBGRAPH.tensors);
  const [input] = intsOf(graph, SUBGRAPH.inputs);
  return {
    file,
    codes: partsOf(model, MODEL.operatorCodes),
    buffers: partsOf(model, MODEL.buffers),
    // This is where a model allows half precision, which phones' processors use.
    metadata: partsOf(model, MODEL.metadata),
    tensors,
    input,
    inputShape: intsOf(tensors[input].at, TENSOR.shape),
    outputs: intsOf(graph, SUBGRAPH.outputs),
    operators: partsOf(graph, SUBGRAPH.operators).map(({ at }) => ({
      at,
      inputs: intsOf(at, OPERATOR.inputs),
      outputs: intsOf(at, OPERATOR.outputs),
    })),
  };
}

/**
 * The old file goes whole into the new one, which points into it for every part that has `at`, so no weight is
 * touched. A new tensor is `{ name, type, shape, values? }`, and a new operator `{ kind, inputs, outputs }`.
 */
export function writeGraph(graph) {
  const builder = new Builder(2 * graph.file.length);
  const table = (...fields) => {
    builder.startObject(MOST_FIELDS);
    for (const [field, type, value] of fields) builder[`addField${type}`](field, value, 0);
    return builder.endObject();
  };
  const vector = (type, items) => {
    builder.startVector(4, items.length, 4);
    for (const item of items.toReversed()) builder[`add${type}`](item);
    return builder.endVector();
  };
  const blob = (bytes) => {
    builder.prep(WEIGHT_ALIGNMENT, bytes.length);
    return builder.createByteVector(bytes);
  };

  // The builder counts from the end of the file, and a vector starts with its four-byte length.
  const oldFile = blob(graph.file) - 4;
  const offsetsOf = (parts, write) => parts.map((part) => (part.at ? oldFile - part.at : write(part)));
  const [buffers, codes] = [offsetsOf(graph.buffers), offsetsOf(graph.codes)];
  const append = (list, offset) => list.push(offset) - 1;

  const bufferOf = (values) =>
    append(buffers, table([BUFFER.data, 'Offset', blob(new Uint8Array(Float32Array.from(values).buffer))]));
  const tensors = offsetsOf(graph.tensors, ({ name, type, shape, values }) =>
    table(
      [TENSOR.name, 'Offset', builder.createString(name)],
      [TENSOR.type, 'Int8', TYPES[type]],
      [TENSOR.shape, 'Offset', vector('Int32', shape)],
      [TENSOR.buffer, 'Int32', values ? bufferOf(values) : 0],
    ),
  );

  const operators = offsetsOf(graph.operators, ({ kind, inputs, outputs }) => {
    const { code, optionsType = 0, strides } = KINDS[kind];
    const named = table([OPERATOR_CODE.shortCode, 'Int8', code], [OPERATOR_CODE.code, 'Int32', code]);
    return table(
      [OPERATOR.code, 'Int32', append(codes, named)],
      [OPERATOR.inputs, 'Offset', vector('Int32', inputs)],
      [OPERATOR.outputs, 'Offset', vector('Int32', outputs)],
      [OPERATOR.optionsType, 'Int8', optionsType],
      [OPERATOR.options, 'Offset', strides ? table(...strides.map((field) => [field, 'Int32', 1])) : 0],
    );
  });

  const subgraph = table(
    [SUBGRAPH.tensors, 'Offset', vector('Offset', tensors)],
    [SUBGRAPH.inputs, 'Offset', vector('Int32', [graph.input])],
    [SUBGRAPH.outputs, 'Offset', vector('Int32', graph.outputs)],
    [SUBGRAPH.operators, 'Offset', vector('Offset', operators)],
  );
  const model = table(
    [MODEL.version, 'Int32', SCHEMA_VERSION],
    [MODEL.operatorCodes, 'Offset', vector('Offset', codes)],
    [MODEL.subgraphs, 'Offset', vector('Offset', [subgraph])],
    [MODEL.buffers, 'Offset', vector('Offset', buffers)],
    [MODEL.metadata, 'Offset', vector('Offset', offsetsOf(graph.metadata))],
  );
  builder.finish(model, 'TFL3');
  return builder.asUint8Array();
}
