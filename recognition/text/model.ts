import type {TextKind} from './types';

/** A network with one hidden layer of rectified linear units. */
export interface Network {
  /** For each hidden unit: a weight for each feature, then its bias. */
  hidden: number[][];
  /** A weight for each hidden unit, then the bias. */
  output: number[];
}

export type NetworkName = 'typed' | 'spine' | 'printed';

export function getNetworkName(kind: TextKind): NetworkName {
  return kind === 'label' || kind === 'sleeve' ? 'printed' : kind;
}

export function applyWeights(weights: number[], inputs: number[]): number {
  let sum = weights[inputs.length];
  for (let index = 0; index < inputs.length; index++) {
    sum += weights[index] * inputs[index];
  }
  return sum;
}

export function getActivations(network: Network, features: number[]): number[] {
  return network.hidden.map(unit => Math.max(0, applyWeights(unit, features)));
}

/** Softmax over `logits` and a class of logit 0 for "not in the catalog". */
export function toProbabilities(logits: number[]): number[] {
  const maxLogit = Math.max(0, ...logits);
  const odds = logits.map(logit => Math.exp(logit - maxLogit));
  const total = odds.reduce((sum, value) => sum + value, Math.exp(-maxLogit));
  return odds.map(value => value / total);
}

export function getProbabilities(
  network: Network,
  featureRows: number[][],
): number[] {
  return toProbabilities(
    featureRows.map(features =>
      applyWeights(network.output, getActivations(network, features)),
    ),
  );
}
