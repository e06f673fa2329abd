import {toVerticalLine} from './verticalLines';

const toCorners = points => points.map(([x, y]) => ({x, y}));

describe('toVerticalLine', () => {
  it.each([
    [
      'down',
      [
        [60, 100],
        [60, 300],
        [40, 300],
        [40, 100],
      ],
    ],
    [
      'up',
      [
        [40, 300],
        [40, 100],
        [60, 100],
        [60, 300],
      ],
    ],
  ])(
    'takes the direction %s from the order of the corners',
    (direction, points) => {
      expect(
        toVerticalLine({text: 'BLUE', corners: toCorners(points)}),
      ).toMatchObject({
        direction,
        center: {x: 50, y: 200},
        length: 200,
        thickness: 20,
      });
    },
  );

  it('rejects a horizontal line', () => {
    const corners = toCorners([
      [0, 0],
      [200, 0],
      [200, 20],
      [0, 20],
    ]);

    expect(toVerticalLine({text: 'JAZZ A-M', corners})).toBeNull();
  });
});
