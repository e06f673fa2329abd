// Generates the text of centre labels and of sleeves.
import type {TextLine} from '../../recognition/frame';
import type {TextQuery} from '../../recognition/text/matchText';
import {addOcrErrors, createStrayText} from './noise';
import type {PrintedFields} from './printedFields';
import type {Random} from './random';

const RIGHTS_NOTICES = [
  'All rights of the manufacturer and of the owner of the recorded work reserved. Unauthorised public performance, broadcasting and copying of this record prohibited.',
  'All rights reserved. Unauthorized duplication is a violation of applicable laws.',
  'Unauthorised copying, hiring, lending and broadcasting prohibited',
  'Trade Mark Registered. Marcas Registradas. Printed in U.S.A.',
  'Made in Gt. Britain',
];
const FORMAT_MARKS = ['Stereo', 'Mono', '33⅓ RPM', '45 RPM', 'GEMA', 'BIEM'];
const SIDE_MARKS = ['Side 1', 'Side 2', 'Side A', 'Side One', 'Face B', '1'];
const ROLES = [
  'piano',
  'conductor',
  'vocals',
  'Music Inc. (BMI)',
  'Studios, London',
];
const ERROR_RATES = [0, 0, 0.01, 0.03, 0.06, 0.12];

/** A line of print, and its height relative to the track list's. */
export interface PrintedLine {
  text: string;
  size: number;
}

export interface PrintedContent extends PrintedFields {
  trackTitles: string[];
  /** Writers and producers. */
  personNames: string[];
}

export interface PrintedLayout {
  lines: PrintedLine[];
  /** False when the lines hold neither the title nor the catalogue number. */
  isSpecific: boolean;
}

function createLines(texts: string[], size: number): PrintedLine[] {
  return texts.filter(text => text !== '').map(text => ({text, size}));
}

/** Breaks a long field, or at times a short one, over two lines. */
function wrapField(random: Random, text: string): string[] {
  const words = text.split(' ');
  const index = Math.ceil(words.length / 2);
  return text.length > 30 || random.hasChance(0.15)
    ? [words.slice(0, index).join(' '), words.slice(index).join(' ')]
    : [text];
}

function layOutTracks(random: Random, content: PrintedContent): PrintedLine[] {
  const prefix = random.pickItem(['#. ', '#. ', 'A# ', '#) ', '# ', '']);
  const hasDurations = random.hasChance(0.55);
  const hasWriters = random.hasChance(0.35);
  return content.trackTitles.flatMap((title, index) => {
    const duration = ` ${random.getInteger(2, 9)}:${random.getInteger(10, 59)}`;
    const position = prefix.replace('#', String(index + 1));
    const writer = `(${random.pickItem(content.personNames)})`;
    return [
      ...createLines([position + title + (hasDurations ? duration : '')], 1),
      ...createLines(hasWriters ? [writer] : [], 0.8),
    ];
  });
}

export function layOutLabel(
  random: Random,
  content: PrintedContent,
): PrintedLayout {
  const keepText = (text: string, probability: number) =>
    random.hasChance(probability) ? text : '';
  // A close-up shows the catalogue number, but neither artist nor title.
  const isCloseUp = content.catalogNo !== '' && random.hasChance(0.08);
  const title = keepText(content.title, isCloseUp ? 0 : 0.93);
  const artist = keepText(content.artist, isCloseUp ? 0 : 0.96);
  const catalogNo = keepText(content.catalogNo, isCloseUp ? 1 : 0.85);
  const year = random.getInteger(1955, 2025);
  const blocks = [
    createLines(wrapField(random, title), random.getNumber(1, 1.9)),
    createLines(wrapField(random, artist), random.getNumber(1, 1.9)),
  ];
  const marks = [
    keepText(random.pickItem(SIDE_MARKS), 0.9),
    keepText(random.pickItem(FORMAT_MARKS), 0.8),
    keepText(random.pickItem(FORMAT_MARKS), 0.3),
    catalogNo,
    keepText(`(${catalogNo || year}-A)`, 0.15),
  ];
  const markLines = createLines(
    random.shuffleItems(marks),
    random.getNumber(0.9, 1.4),
  );
  const trackLines = isCloseUp ? [] : layOutTracks(random, content);
  const [first, second] = random.shuffleItems(blocks);
  const smallPrint = [
    keepText(`Produced by ${random.pickItem(content.personNames)}`, 0.5),
    keepText(`℗ ${year} ${content.label}`, 0.6),
    keepText(
      `${random.pickItem(content.personNames)}, ${random.pickItem(ROLES)}`,
      0.25,
    ),
    keepText(createStrayText(random), 0.3),
  ];
  const rightsLines = createLines(
    keepText(random.pickItem(RIGHTS_NOTICES), 0.75).split(
      random.hasChance(0.5) ? /(?<=[.,]) / : '\n',
    ),
    0.7,
  );
  const body = random.pickItem([
    [first, second, markLines, trackLines],
    [first, second, trackLines, markLines],
    [markLines, first, second, trackLines],
    [markLines, first, trackLines, second],
  ]);
  const lines = [
    createLines([keepText(content.label, 0.75)], random.getNumber(1, 3)),
    ...body,
    createLines(smallPrint, 0.8),
  ].flat();
  return {
    lines: random.hasChance(0.3)
      ? [...rightsLines, ...lines]
      : [...lines, ...rightsLines],
    isSpecific: title !== '' || catalogNo !== '',
  };
}

/** The front of a sleeve: little text, and often a part that OCR cannot read. */
export function layOutFrontCover(
  random: Random,
  content: PrintedContent,
): PrintedLayout {
  const keepText = (text: string, probability: number) =>
    random.hasChance(probability) ? text : '';
  const title = keepText(content.title, 0.88);
  const isSelfTitled = content.artist === title;
  const artist = keepText(content.artist, isSelfTitled ? 0.3 : 0.9);
  const catalogNo = keepText(content.catalogNo, 0.15);
  const hitTitle = content.trackTitles[0] ?? '';
  const extras = [
    catalogNo,
    keepText(content.label, 0.2),
    keepText(random.pickItem(FORMAT_MARKS), 0.2),
    keepText(`Includes ${hitTitle}`, 0.1),
    keepText(hitTitle, 0.05),
    keepText(createStrayText(random), 0.4),
    keepText(createStrayText(random), 0.2),
  ];
  const blocks = [
    createLines(wrapField(random, title), random.getNumber(1, 4)),
    createLines(wrapField(random, artist), random.getNumber(1, 4)),
    ...extras.map(text => createLines([text], random.getNumber(0.7, 1.5))),
  ];
  return {
    lines: random.shuffleItems(blocks).flat(),
    isSpecific: title !== '' || catalogNo !== '',
  };
}

function toTextLine({text, size}: PrintedLine, index: number): TextLine {
  const [top, right] = [index * 4, text.length * size];
  return {
    text,
    corners: [
      {x: 0, y: top},
      {x: right, y: top},
      {x: right, y: top + size},
      {x: 0, y: top + size},
    ],
  };
}

/** Simulates OCR, which gives lines with geometry, plain lines or one line. */
export function readPrintedLines(
  random: Random,
  kind: 'label' | 'sleeve',
  printedLines: PrintedLine[],
): TextQuery {
  const errorRate = random.pickItem(ERROR_RATES);
  const isUpperCase = random.hasChance(0.5);
  const lines = printedLines.map(({text, size}) => ({
    text: addOcrErrors(
      random,
      isUpperCase ? text.toUpperCase() : text,
      errorRate,
    ),
    size: size * random.getNumber(0.85, 1.15),
  }));
  const separator = random.hasChance(0.7) ? '\n' : ' ';
  return random.hasChance(0.5)
    ? {kind, lines: lines.map(toTextLine)}
    : {kind, text: lines.map(line => line.text).join(separator)};
}
