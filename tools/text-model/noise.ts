import type {Random} from './random';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const SPECKS = ".,'|-";
const EDGE_MARKS = '|Il1iEnS-';

/** Each group holds characters that OCR mistakes for one another. */
const CONFUSION_GROUPS =
  'O0DQ o0ce Il1|i ijl S5 s5 B8 A4 G6C Z2 T7I EF RPK HNM UV VY nhu mn ao ft gq9'.split(
    ' ',
  );

function misreadCharacter(random: Random, character: string): string {
  const groups = CONFUSION_GROUPS.filter(group => group.includes(character));
  if (character === ' ') {
    return random.hasChance(0.8) ? '' : random.pickItem(SPECKS);
  }
  if (groups.length > 0 && random.hasChance(0.5)) {
    return random.pickItem(random.pickItem(groups).replace(character, ''));
  }
  const letter = random.pickItem(LETTERS);
  return random.pickItem([
    '',
    '',
    letter,
    letter,
    character + letter,
    character + random.pickItem(SPECKS),
    `${character} `,
  ]);
}

export function addOcrErrors(random: Random, text: string, errorRate: number) {
  return [...text]
    .map(character =>
      random.hasChance(character === ' ' ? errorRate * 1.5 : errorRate)
        ? misreadCharacter(random, character)
        : character,
    )
    .join('');
}

/** Returns what OCR makes of a sleeve's edge or artwork. */
export function createStrayText(random: Random): string {
  const alphabet = random.hasChance(0.7) ? EDGE_MARKS : LETTERS;
  return Array.from({length: random.getInteger(1, 4)}, () =>
    random.pickItem(alphabet),
  ).join('');
}

/** Cuts off up to a quarter of `text` at one end, as a frame's edge does. */
export function cropText(random: Random, text: string): string {
  const length = random.getInteger(1, Math.ceil(text.length / 4));
  return random.hasChance(0.5) ? text.slice(length) : text.slice(0, -length);
}

export function addTypo(random: Random, text: string): string {
  const index = random.getInteger(0, text.length - 1);
  const [first = '', second = ''] = text.slice(index, index + 2);
  const letter = random.pickItem(LETTERS);
  const replacement = random.pickItem([
    second,
    second + first,
    letter + second,
    first + letter + second,
  ]);
  return text.slice(0, index) + replacement + text.slice(index + 2);
}
