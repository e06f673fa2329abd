import {open} from 'node:fs/promises';
import path from 'node:path';
import {Command} from 'commander';
import type {CoverEmbedder} from '../../recognition/cover/embedder';
import {openCatalogFile} from '../node/catalogFile';
import {loadNodeCoverEmbedder} from '../node/coverEmbedder';
import {runCommand} from '../node/runCommand';
import {identifyQuery} from './identifyQuery';

function roundNumbers(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(4)) : value;
}

async function runIdentify(queriesPath: string, options: {catalog: string}) {
  let embedderPromise: Promise<CoverEmbedder> | undefined;
  const context = {
    catalog: await openCatalogFile(options.catalog),
    queryDirectory: path.dirname(queriesPath),
    getEmbedder: () => (embedderPromise ??= loadNodeCoverEmbedder()),
  };
  const file = await open(queriesPath);
  for await (const line of file.readLines()) {
    if (line.trim() !== '') {
      const startTime = performance.now();
      const result = await identifyQuery(context, line);
      const elapsedMs = performance.now() - startTime;
      console.log(JSON.stringify({...result, elapsedMs}, roundNumbers));
    }
  }
}

runCommand(
  new Command('identify')
    .description("Runs the app's matching on a file of queries.")
    .requiredOption('--catalog <file>', 'a built catalog')
    .argument('<queries>', 'one JSON query a line')
    .action(runIdentify),
);
