import type { CompileOptions, LiteRt } from '@litertjs/core';
import type { Network } from './tracking.types';

export type LiteRtWasm = LiteRt['liteRtWasm'];

/** What each of LiteRT's `litert_wasm_*.js` files exports. */
export type LiteRtFactory = (options: {
  locateFile?: (file: string) => string;
  mainScriptUrlOrBlob?: string;
  printErr: (line: string) => void;
}) => Promise<LiteRtWasm>;

/**
 * Compiles a model for the CPU. This goes through LiteRT.js's typed bindings rather than its `Tensor` class, which
 * would make each run asynchronous and copy every output. Nothing is freed: the runtime ends with its worker.
 */
export async function compileNetwork(
  wasm: LiteRtWasm,
  file: Uint8Array,
  numThreads: number,
): Promise<Network> {
  const environment = wasm.LiteRtEnvironment.create(null);
  const address = wasm._malloc(file.byteLength);
  wasm.HEAPU8.set(file, address);
  const model = wasm.loadModel(environment, address, file.byteLength);
  const options: CompileOptions = { accelerator: 'wasm', cpuOptions: { numThreads } };
  const compiled = await wasm.compileModel(environment, model, options);

  const inputType = model.getInputTensorType(0, 0);
  const { HOST_MEMORY } = wasm.LiteRtTensorBufferType;
  const inputs = [
    wasm.LiteRtTensorBuffer.createManaged(environment, HOST_MEMORY, inputType, inputType.bytes()),
  ];
  let outputs: typeof inputs = [];

  // Host memory stays where it is after unlocking. A view is made afresh, since growing the heap detaches old ones.
  const viewOf = (buffer: (typeof inputs)[number]) => {
    const at = buffer.lock(wasm.LiteRtTensorBufferLockMode.READ_WRITE);
    buffer.unlock();
    return new Float32Array(wasm.HEAPU8.buffer, at, buffer.packedSize() / Float32Array.BYTES_PER_ELEMENT);
  };

  return (input) => {
    for (const output of outputs) output.delete();
    const room = viewOf(inputs[0]);
    if (room.length !== input.length) throw new Error('The pose models are out of date. Run `npm install`.');
    new Int32Array(room.buffer, room.byteOffset, room.length).set(input);
    // Only the JSPI build, which is not shipped, returns a promise.
    outputs = compiled.run(0, inputs) as typeof inputs;
    return outputs.map(viewOf);
  };
}
