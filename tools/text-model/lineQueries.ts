// Generates the one-line queries: spines and typed names.
import {addOcrErrors, addTypo, createStrayText, cropText} from './noise';
import type {PrintedFields} from './printedFields';
import type {Random} from './random';

const SPINE_FILLERS = [
  'Stereo',
  'Stereo',
  'Mono',
  'High Fidelity',
  'Long Play',
  '33 1/3 RPM',
  '180 Gram',
  'Printed in U.S.A.',
  'Made in England',
  'Made in Germany',
  'Also on cassette',
  'LC 0171',
];
const SEPARATORS = [' ', ' ', ' ', ' - ', ' / ', ': ', ' • '];
const SPINE_ERROR_RATES = [0, 0, 0.01, 0.03, 0.05, 0.1, 0.2];

export interface GeneratedText {
  text: string;
  /** False when the text holds neither the title nor the catalogue number. */
  isSpecific: boolean;
}

function joinFields(fields: string[], separator = ' '): string {
  return fields.filter(field => field !== '').join(separator);
}

export function generateSpine(
  random: Random,
  fields: PrintedFields,
): GeneratedText {
  const keepField = (field: string, probability: number) =>
    random.hasChance(probability) ? field : '';
  const isSelfTitled = fields.artist === fields.title;
  const title = keepField(fields.title, 0.95);
  const artist = keepField(
    fields.artist,
    title === '' ? 1 : isSelfTitled ? 0.5 : 0.92,
  );
  const catalogNo = keepField(fields.catalogNo, title === '' ? 0.8 : 0.6);
  const name = joinFields(
    random.hasChance(0.75) ? [artist, title] : [title, artist],
    random.pickItem(SEPARATORS),
  );
  const errorRate = random.pickItem(SPINE_ERROR_RATES);
  let text = joinFields(
    random.shuffleItems([
      name,
      catalogNo,
      keepField(fields.label, 0.5),
      keepField(random.pickItem(SPINE_FILLERS), 0.3),
    ]),
  );
  text = random.hasChance(0.6) ? text.toUpperCase() : text;
  text = random.hasChance(errorRate * 2) ? cropText(random, text) : text;
  text = joinFields([
    keepField(createStrayText(random), errorRate * 2),
    addOcrErrors(random, text, errorRate),
    keepField(createStrayText(random), errorRate * 2),
  ]);
  return {text, isSpecific: title !== '' || catalogNo !== ''};
}

export function generateTyped(
  random: Random,
  {artist, title, label, catalogNo}: PrintedFields,
): GeneratedText {
  const typedFields = random.pickItem([
    ...new Array<string[]>(11).fill([artist, title]),
    ...new Array<string[]>(3).fill([title, artist]),
    ...new Array<string[]>(3).fill([title]),
    [artist || title],
    [catalogNo || title],
    random.pickItem([
      [label, catalogNo || title],
      [artist, catalogNo || title],
      [artist, title, label],
    ]),
  ]);
  let text = joinFields(typedFields).toLowerCase();
  if (random.hasChance(0.4)) {
    const minLength = random.hasChance(0.7) ? Math.ceil(text.length * 0.6) : 2;
    text = text.slice(0, random.getInteger(minLength, text.length));
  }
  for (const typoChance of [0.3, 0.12]) {
    text = random.hasChance(typoChance) ? addTypo(random, text) : text;
  }
  const isArtistOnly =
    typedFields[0] === artist && text.trim().length <= artist.length;
  return {text, isSpecific: !isArtistOnly && text.length > 4};
}
