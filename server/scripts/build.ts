import {rm} from 'node:fs/promises';
import {build} from 'esbuild';
import manifest from '../package.json';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
const {metafile} = await build({
  entryPoints: ['src/server.ts', 'src/naming/recognitionWorker.ts'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  metafile: true,
  // The recognition package is TypeScript source, so it is bundled.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@riffle/recognition',
  ),
});

const devInputs = Object.keys(metafile.inputs).filter(path =>
  path.split('/').includes('dev'),
);
if (devInputs.length > 0) {
  await rm(OUTPUT_DIRECTORY, {recursive: true});
  throw new Error(`build inputs must be outside dev/, received ${devInputs}`);
}
