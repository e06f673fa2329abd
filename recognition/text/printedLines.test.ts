import {getPrintedLines} from './printedLines';

const getTexts = lines => lines.map(line => line.text);

function createTurnedLine(text: string, height: number) {
  const corners = [
    {x: 0, y: 0},
    {x: 0, y: 200},
    {x: -height, y: 200},
    {x: -height, y: 0},
  ];
  return {text, corners};
}

describe('getPrintedLines', () => {
  it('removes a rights notice from within a line', () => {
    const lines = getPrintedLines(
      'Blue Unauthorised copying and public performance prohibited MS 2038',
    );

    expect(getTexts(lines)).toEqual(['Blue', 'MS 2038']);
  });

  it('keeps a name that shares two words with a rights notice', () => {
    const lines = getPrintedLines('Public Service Broadcasting');

    expect(getTexts(lines)).toEqual(['Public Service Broadcasting']);
  });

  it.each([
    '1. So What',
    'A2 So What',
    'So What 9:22',
    'Produced by Teo Macero',
  ])('marks %j as a detail', text => {
    expect(getPrintedLines(text)[0].isDetail).toBe(true);
  });

  it('separates the tracks of text that has lost its line breaks', () => {
    const lines = getPrintedLines(
      'Miles Davis Kind Of Blue 1. So What 9:22 2. Freddie Freeloader 9:46 CS 8163',
    );

    expect(getTexts(lines.filter(line => !line.isDetail))).toEqual([
      'Miles Davis Kind Of Blue',
      'CS 8163',
    ]);
  });

  it('measures size across the reading direction of turned lines', () => {
    const lines = getPrintedLines([
      createTurnedLine('Blue', 40),
      createTurnedLine('Carey', 20),
      createTurnedLine('River', 20),
    ]);

    expect(lines.map(line => line.size)).toEqual([2, 1, 1]);
  });

  it('keeps a catalogue number that follows long sleeve notes', () => {
    const notes =
      'These sessions were taped over two afternoons in the spring.\n';

    const lines = getPrintedLines(`${notes.repeat(30)}CS 8163`);

    expect(getTexts(lines)).toContain('CS 8163');
  });
});
