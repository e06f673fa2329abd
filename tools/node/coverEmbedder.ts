import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {compileFunction} from 'node:vm';
import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
} from '@litertjs/core';
import type {CoverEmbedder} from '../../recognition/cover/embedder';
import {createLiteRtEmbedder} from '../covers/liteRtEmbedder';

/** Relative to the project's root. */
export const COVER_MODEL_PATH = 'assets/models/cover.tflite';

/**
 * LiteRT loads its Emscripten script as a web worker would: it calls
 * `importScripts` and then reads `self.ModuleFactory`. The script itself
 * supports Node when it is evaluated as CommonJS.
 */
function importScripts(scriptPath: string): void {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__dirname'],
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(
      createRequire(scriptPath),
      path.dirname(scriptPath),
    ),
  });
}

function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}

async function loadRuntime(): Promise<void> {
  const {resolve} = createRequire(path.resolve('package.json'));
  const {warn} = console;
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: {printErr: printRuntimeError},
  });
  // LiteRT always looks for WebGPU, and prints a stack trace where it is absent.
  console.warn = () => undefined;
  try {
    await loadLiteRt(path.join(resolve('@litertjs/core'), '../../wasm/'));
  } finally {
    console.warn = warn;
    // Other Emscripten libraries take this global to mean a web worker.
    Reflect.deleteProperty(globalThis, 'importScripts');
  }
}

export async function loadNodeCoverEmbedder(
  modelPath = path.join(__dirname, '../..', COVER_MODEL_PATH),
): Promise<CoverEmbedder> {
  await (getGlobalLiteRtPromise() ?? loadRuntime());
  const model = await loadAndCompile(new Uint8Array(readFileSync(modelPath)), {
    accelerator: 'wasm',
  });
  return createLiteRtEmbedder(async () => model);
}
