import {getSpineText, groupSpines} from './groupSpines';

/** A line on the axis that crosses y = 0 at `x`. */
function createLine(
  text,
  x,
  top,
  {slope = 0, direction = 'down', ...overrides} = {},
) {
  const length = 20 * text.length;
  const y = top + length / 2;
  return {
    text,
    direction,
    center: {x: x + slope * y, y},
    slope,
    length,
    thickness: 24,
    ...overrides,
  };
}

const getTexts = (lines, direction = 'down') =>
  groupSpines(lines)
    .map(spine => getSpineText(spine, direction))
    .sort();

describe('groupSpines', () => {
  it('joins the pieces of a spine from top to bottom', () => {
    const lines = [
      createLine('ILPS 9184', 100, 3000),
      createLine('NICK DRAKE', 101, 200),
      createLine('PINK MOON', 99, 500),
    ];

    expect(getTexts(lines)).toEqual(['NICK DRAKE PINK MOON ILPS 9184']);
  });

  it('joins the pieces of a bottom-up spine from bottom to top', () => {
    const lines = [
      createLine('EGE BAMYASI', 100, 200, {direction: 'up'}),
      createLine('CAN', 100, 500, {direction: 'up'}),
    ];

    expect(getTexts(lines, 'up')).toEqual(['CAN EGE BAMYASI']);
  });

  it('keeps the thinnest neighbours apart when their print is at different heights', () => {
    const lines = [
      createLine('PORTISHEAD DUMMY', 100, 200),
      createLine('FELA KUTI ZOMBIE', 133, 900),
    ];

    expect(getTexts(lines)).toHaveLength(2);
  });

  it('follows a leaning spine to a catalogue number that lies below its neighbour', () => {
    const slope = 0.012;
    const lines = [
      createLine('NICK DRAKE PINK MOON', 100, 200, {slope}),
      createLine('ILPS 9184', 100, 3000, {slope}),
      createLine('PORTISHEAD DUMMY', 135, 200, {slope}),
    ];

    expect(getTexts(lines)).toEqual([
      'NICK DRAKE PINK MOON ILPS 9184',
      'PORTISHEAD DUMMY',
    ]);
  });

  it("uses the neighbours' lean when a spine has only short lines", () => {
    const slope = 0.05;
    const lines = [
      createLine('TALKING HEADS REMAIN IN LIGHT', 100, 200, {slope}),
      {...createLine('BLUE', 140, 200, {slope}), slope: 0},
      {...createLine('MS 2', 140, 1500, {slope}), slope: 0},
    ];

    expect(getTexts(lines)).toContain('BLUE MS 2');
  });

  it('ignores the lean of a neighbour that stands at another angle', () => {
    const lines = [
      createLine('JESUS JONES', 100, 900, {slope: -0.03}),
      createLine('REC 956', 100, 3400, {slope: -0.03}),
      createLine('THE DAVE BRUBECK QUARTET AT STORYVILLE', 110, 900, {
        slope: 0.03,
      }),
    ];

    expect(getTexts(lines)).toContain('JESUS JONES REC 956');
  });

  it('keeps one of two readings of the same print', () => {
    const lines = [
      createLine('PINK MOON', 100, 200),
      createLine('PINK MOO', 102, 204),
    ];

    expect(getTexts(lines)).toEqual(['PINK MOON']);
  });

  it('keeps an upside-down reading out of the text', () => {
    const lines = [
      createLine('PINK MOON', 100, 200),
      createLine('NOOW XNId', 100, 200, {direction: 'up'}),
    ];

    expect(getTexts(lines)).toEqual(['PINK MOON']);
  });
});
