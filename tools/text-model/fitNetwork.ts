// Minimizes the cross-entropy of the matcher's softmax with AdamW.
import {
  applyWeights,
  getActivations,
  toProbabilities,
  type Network,
} from '../../recognition/text/model';
import type {Example} from './examples';
import type {Random} from './random';

const HIDDEN_UNIT_COUNT = 16;
const EPOCH_COUNT = 10;
const BATCH_SIZE = 32;
const LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 0.05;
const MEAN_DECAY = 0.9;
const VARIANCE_DECAY = 0.999;
/** A name whose error is smaller adds nothing to the gradient. */
const MIN_ERROR = 1e-4;

function createNetwork(featureCount: number, getWeight: () => number): Network {
  const createRow = (inputCount: number) =>
    Array.from({length: inputCount + 1}, getWeight);
  return {
    hidden: Array.from({length: HIDDEN_UNIT_COUNT}, () =>
      createRow(featureCount),
    ),
    output: createRow(HIDDEN_UNIT_COUNT),
  };
}

function getRows(network: Network): number[][] {
  return [...network.hidden, network.output];
}

/** Adds `factor` times `inputs`, followed by a bias input of 1, to `row`. */
function addScaled(row: number[], inputs: number[], factor: number): void {
  for (let index = 0; index < inputs.length; index++) {
    row[index] += factor * inputs[index];
  }
  row[inputs.length] += factor;
}

function addGradient(network: Network, gradient: Network, example: Example) {
  const {featureRows, labels, weight} = example;
  const activationRows = featureRows.map(row => getActivations(network, row));
  const probabilities = toProbabilities(
    activationRows.map(row => applyWeights(network.output, row)),
  );
  const expectedTotal = probabilities.reduce(
    (sum, probability, index) => sum + (labels[index] ? probability : 0),
    Number.MIN_VALUE,
  );
  probabilities.forEach((probability, index) => {
    const target = labels[index] ? probability / expectedTotal : 0;
    const error = weight * (probability - target);
    if (Math.abs(error) < MIN_ERROR) {
      return;
    }
    addScaled(gradient.output, activationRows[index], error);
    activationRows[index].forEach((activation, unit) => {
      if (activation > 0) {
        const unitError = error * network.output[unit];
        addScaled(gradient.hidden[unit], featureRows[index], unitError);
      }
    });
  });
}

export function fitNetwork(examples: Example[], random: Random): Network {
  const [{length: featureCount}] = examples.flatMap(
    example => example.featureRows,
  );
  const createZeros = () => createNetwork(featureCount, () => 0);
  const network = createNetwork(featureCount, () =>
    random.getNumber(-0.2, 0.2),
  );
  const means = getRows(createZeros());
  const variances = getRows(createZeros());
  const stepCount = Math.ceil((EPOCH_COUNT * examples.length) / BATCH_SIZE);

  for (let step = 1; step <= stepCount; step++) {
    const gradient = createZeros();
    for (let index = 0; index < BATCH_SIZE; index++) {
      addGradient(network, gradient, random.pickItem(examples));
    }
    const rate = LEARNING_RATE * (1 - step / stepCount);
    const correction =
      Math.sqrt(1 - VARIANCE_DECAY ** step) / (1 - MEAN_DECAY ** step);
    const gradientRows = getRows(gradient);
    getRows(network).forEach((weights, row) => {
      const [mean, variance] = [means[row], variances[row]];
      gradientRows[row].forEach((slope, index) => {
        mean[index] += (1 - MEAN_DECAY) * (slope - mean[index]);
        variance[index] +=
          (1 - VARIANCE_DECAY) * (slope ** 2 - variance[index]);
        const update =
          (correction * mean[index]) / (Math.sqrt(variance[index]) + 1e-8);
        weights[index] -= rate * (update + WEIGHT_DECAY * weights[index]);
      });
    });
  }
  return network;
}
