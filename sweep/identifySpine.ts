import type {SpineCapture} from '../database/schema/sweeps';
import {identifyText} from '../identification/identifyText';
import type {
  Identification,
  IdentificationSources,
} from '../identification/types';
import {MAX_CANDIDATE_COUNT} from '../recognition/match';
import type {SpineReading} from '../recognition/spines/spineScanner';

export type CaptureMatch = Pick<
  SpineCapture,
  'candidates' | 'resolution' | 'selection' | 'isIdentified'
>;

export interface SpineIdentification {
  reading: SpineReading;
  identification: Identification;
}

function getBestScore({identification}: SpineIdentification): number {
  return identification.candidates.at(0)?.score ?? 0;
}

/** Tries `readings` in order until one matches; otherwise returns the best. */
export async function identifySpine(
  sources: IdentificationSources,
  readings: readonly SpineReading[],
): Promise<SpineIdentification> {
  const results: SpineIdentification[] = [];
  for (const reading of readings) {
    const identification = await identifyText(sources, {
      kind: 'spine',
      text: reading.text,
    });
    if (identification.status === 'matched') {
      return {reading, identification};
    }
    results.push({reading, identification});
  }
  return results.sort((a, b) => getBestScore(b) - getBestScore(a))[0];
}

export function toCaptureMatch(identification: Identification): CaptureMatch {
  const candidates = identification.candidates
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({release, recordId, score, isPressingConfirmed}) => ({
      release,
      recordId,
      score,
      isPressingConfirmed,
    }));
  const isMatched = identification.status === 'matched';
  return {
    candidates,
    resolution: isMatched ? 'matched' : 'unsure',
    selection: isMatched ? candidates[0] : null,
    isIdentified: true,
  };
}
