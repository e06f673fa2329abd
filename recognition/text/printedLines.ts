// Reduces the text of a centre label or sleeve to the lines that can name it.
import type {TextLine} from '../frame';

export interface WeightedLine {
  text: string;
  /** The line's height relative to the median line; 1 without geometry. */
  size: number;
  /** A track or a credit. These often name other records. */
  isDetail: boolean;
}

const MAX_TOTAL_LENGTH = 400;
const MAX_TRACK_LINE_LENGTH = 70;

const RIGHTS_WORD =
  '(?:rights|reserved|manufacturer|producer|owner|reproduced|recorded|unauthori[sz]ed|copying|duplication|reproduction|hiring|lending|rental|public|performance|broadcasting|prohibited|copyright|violation|applicable|laws|urheber|vorbehalten|verboten|droits|interdite?s?)';
/** Three or more of those words, each close to the one before. */
const RIGHTS_NOTICE_PATTERN = new RegExp(
  `(?:all )?${RIGHTS_WORD}(?:.{1,28}?${RIGHTS_WORD}){2,}(?: prohibited)?`,
  'gi',
);
const TRACK_START_PATTERN = /^\W?(?:[a-d]?\d{1,2}[.)]|[a-d]\d{1,2}\s)\s*\D\D/i;
const TRACK_END_PATTERN = /\d[:'’][0-5]\d\W{0,2}$/;
const CREDIT_PATTERN =
  /^\(|^[℗©]|^(?:taken )?from the|^includes|^including|\b(?:produced|written|arranged|composed|engineered|mixed|mastered|published|distributed|manufactured|marketed|photo\w*|design\w*|notes) by\b/i;

/** Restores the line breaks around tracks in text that has lost them. */
function splitTracks(text: string): string[] {
  return text.length <= MAX_TRACK_LINE_LENGTH
    ? [text]
    : text
        .replace(
          /\s(?=(?:[A-D]?\d{1,2}[.)]|[A-D]\d) \D|[℗©]|Produced by)/g,
          '\n',
        )
        .replace(/(\d:[0-5]\d\)?)\s/g, '$1\n')
        .split('\n');
}

function isDetailLine(text: string): boolean {
  return (
    TRACK_START_PATTERN.test(text) ||
    (text.length <= MAX_TRACK_LINE_LENGTH &&
      (TRACK_END_PATTERN.test(text) || CREDIT_PATTERN.test(text)))
  );
}

function getLineHeight({corners}: TextLine): number {
  return Math.hypot(corners[3].x - corners[0].x, corners[3].y - corners[0].y);
}

function getSizes(lines: readonly TextLine[]): number[] {
  const heights = lines.map(getLineHeight);
  const median = [...heights].sort((a, b) => a - b)[heights.length >> 1] || 1;
  return heights.map(height => Math.min(3, Math.max(0.5, height / median)));
}

/** Keeps the most telling lines that fit `MAX_TOTAL_LENGTH`, in their order. */
function selectLines(lines: WeightedLine[]): WeightedLine[] {
  const getPriority = ({text, size, isDetail}: WeightedLine) => {
    const isCatalogNoLike = text.length < 24 && /\d{3}/.test(text);
    const isProse = text.length > MAX_TRACK_LINE_LENGTH;
    return size + Number(isCatalogNoLike) - Number(isProse) - 2 * +isDetail;
  };
  const selectedLines = new Set<WeightedLine>();
  let totalLength = 0;
  for (const line of [...lines].sort(
    (a, b) => getPriority(b) - getPriority(a),
  )) {
    if (totalLength < MAX_TOTAL_LENGTH) {
      selectedLines.add(line);
      totalLength += line.text.length;
    }
  }
  return lines.filter(line => selectedLines.has(line));
}

export function getPrintedLines(
  source: string | readonly TextLine[],
): WeightedLine[] {
  const isPlainText = typeof source === 'string';
  const texts = isPlainText
    ? source.split('\n')
    : source.map(line => line.text);
  const sizes = isPlainText ? texts.map(() => 1) : getSizes(source);
  const lines = texts.flatMap((lineText, index) =>
    lineText
      .split(RIGHTS_NOTICE_PATTERN)
      .flatMap(splitTracks)
      .map(text => text.trim())
      .filter(text => text !== '')
      .map(text => ({text, size: sizes[index], isDetail: isDetailLine(text)})),
  );
  return selectLines(lines);
}
