import {readFile, writeFile} from 'node:fs/promises';
import {Command, Option} from 'commander';
import {MATCH_THRESHOLD} from '../../recognition/match';
import {sumBy} from '../../recognition/text/fieldFeatures';
import type {TextKind} from '../../recognition/text/matchText';
import {
  getProbabilities,
  type Network,
  type NetworkName,
} from '../../recognition/text/model';
import {openCatalogFile} from '../node/catalogFile';
import {parsePositiveNumber, runCommand} from '../node/runCommand';
import {createExamples, type Example} from './examples';
import {fitNetwork} from './fitNetwork';
import {createRandom} from './random';

const WEIGHTS_PATH = 'recognition/text/weights.json';
const SEED = 1;
const HELD_OUT_SHARE = 0.1;

const QUERY_KINDS: Record<NetworkName, TextKind[]> = {
  typed: ['typed'],
  spine: ['spine'],
  printed: ['label', 'label', 'sleeve'],
};

interface Options {
  catalog: string;
  networks: NetworkName[];
  queries: number;
}

function describeAccuracy(network: Network, examples: Example[]): string {
  const results = examples.map(({featureRows, labels, isAbsent, weight}) => {
    const scores = getProbabilities(network, featureRows);
    const bestScore = Math.max(...scores);
    return {
      weight,
      isAbsent,
      isShortlisted: labels.includes(true),
      isCorrect: labels[scores.indexOf(bestScore)],
      isMatched: bestScore >= MATCH_THRESHOLD,
    };
  });
  const present = results.filter(result => !result.isAbsent);
  const matched = results.filter(result => result.isMatched);
  const formatShare = (
    subset: typeof results,
    key: 'isShortlisted' | 'isCorrect' | 'isMatched',
  ) => {
    const share =
      sumBy(subset, result => (result[key] ? result.weight : 0)) /
      sumBy(subset, result => result.weight);
    return `${(100 * share).toFixed(1)}%`;
  };
  return [
    `shortlisted ${formatShare(present, 'isShortlisted')}`,
    `top-1 ${formatShare(present, 'isCorrect')}`,
    `matched ${formatShare(present, 'isMatched')}`,
    `precision ${formatShare(matched, 'isCorrect')}`,
  ].join(', ');
}

async function saveNetwork(name: NetworkName, network: Network) {
  const networks = JSON.parse(await readFile(WEIGHTS_PATH, 'utf8'));
  const json = JSON.stringify({...networks, [name]: network}, (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(3)) : value,
  );
  await writeFile(WEIGHTS_PATH, json);
}

async function runFit(options: Options): Promise<void> {
  const catalog = await openCatalogFile(options.catalog);
  for (const name of options.networks) {
    const examples = await createExamples(
      catalog,
      createRandom(SEED),
      QUERY_KINDS[name],
      options.queries,
    );
    const heldOut = examples.splice(0, examples.length * HELD_OUT_SHARE);
    const network = fitNetwork(examples, createRandom(SEED));
    await saveNetwork(name, network);
    console.log(`${name}, held out: ${describeAccuracy(network, heldOut)}`);
  }
}

runCommand(
  new Command('text-model:fit')
    .description(`Fits ${WEIGHTS_PATH} on queries generated from a catalog.`)
    .requiredOption('--catalog <file>', 'a built catalog')
    .addOption(
      new Option('--networks <name...>', 'the networks to fit')
        .choices(Object.keys(QUERY_KINDS))
        .default(Object.keys(QUERY_KINDS)),
    )
    .option(
      '--queries <count>',
      'for each network',
      parsePositiveNumber,
      16_000,
    )
    .action(runFit),
);
