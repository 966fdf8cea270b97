import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import createLiteRtModule from '@litertjs/core/wasm/litert_wasm_compat_internal.js';
import { memoizeAsync } from './memoizeAsync';

function logRuntimeError(message) {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

// loadLiteRt always probes for WebGPU and warns when it is absent, but the models run on the CPU.
async function runWithoutWebGpuWarning(operation) {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    if (!String(message).includes('WebGPU')) {
      logWarning(message, ...details);
    }
  };
  try {
    await operation();
  } finally {
    console.warn = logWarning;
  }
}

// loadLiteRt throws on a second call in the same JavaScript realm.
const loadRuntime = memoizeAsync(async (wasmLocation) => {
  // loadLiteRt loads its script through importScripts when that global exists, and then calls
  // self.ModuleFactory. The script is already bundled, so the path argument is never fetched.
  globalThis.self ??= globalThis;
  globalThis.importScripts = () => {
    delete globalThis.importScripts;
    globalThis.ModuleFactory = () =>
      createLiteRtModule({ locateFile: () => wasmLocation, printErr: logRuntimeError });
  };
  await runWithoutWebGpuWarning(() => loadLiteRt('unused.js'));
});

/** Returns runModel(input). wasmLocation is a URL in a browser and a path in Node. */
export async function loadWasmModel(wasmLocation, modelBytes) {
  await loadRuntime(wasmLocation);
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  const inputShape = [...model.getInputDetails()[0].shape];

  return async function runModel(input) {
    const inputTensor = new Tensor(input, inputShape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray().slice());
    [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
    return outputs;
  };
}
