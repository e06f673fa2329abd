import {getQueryText, identifyText} from '../identification/identifyText';
import type {IdentificationSources} from '../identification/types';
import type {Frame, Rotation} from '../recognition/frame';
import {normalizeText} from '../recognition/text/normalize';
import type {Reading} from './types';

const ROTATIONS: Rotation[] = [0, 90, 270, 180];
/** With less text than this, no label is in view. */
const MIN_TEXT_LENGTH = 12;

function compareReadings(first: Reading, second: Reading): number {
  const getScore = ({identification}: Reading) =>
    identification.candidates[0]?.score ?? 0;
  const getTextLength = ({evidence}: Reading) =>
    evidence.labelText?.length ?? 0;
  return (
    getScore(second) - getScore(first) ||
    getTextLength(second) - getTextLength(first)
  );
}

/** Tries each quarter turn until one is sure. Resolves to null with no label in view. */
export async function readLabel(
  sources: IdentificationSources,
  frame: Frame,
): Promise<Reading | null> {
  const readings: Reading[] = [];
  for (const rotation of ROTATIONS) {
    const query = {
      kind: 'label',
      lines: await frame.recognizeText({rotation}),
    } as const;
    const labelText = getQueryText(query);
    if (normalizeText(labelText).length >= MIN_TEXT_LENGTH) {
      const identification = await identifyText(sources, query);
      const reading: Reading = {
        method: 'label',
        evidence: {labelText},
        identification,
      };
      if (identification.isOutcomeCertain) {
        return reading;
      }
      readings.push(reading);
    }
  }
  return readings.sort(compareReadings)[0] ?? null;
}
