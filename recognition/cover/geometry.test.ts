import {
  getCenteredSquare,
  getCornerError,
  getCorners,
  getHomography,
  orientUpright,
  projectPoint,
  shiftCorners,
} from './geometry';

const SQUARE = getCorners({x: 0, y: 0, width: 100, height: 100});
const TRAPEZOID = [
  {x: 30, y: 10},
  {x: 90, y: 20},
  {x: 110, y: 95},
  {x: 5, y: 80},
];

it.each([
  [{x: 0, y: 0}, 0],
  [{x: 1, y: 0}, 1],
  [{x: 1, y: 1}, 2],
  [{x: 0, y: 1}, 3],
])('projects %j of the unit square to corner %i', (point, cornerIndex) => {
  const {x, y} = TRAPEZOID[cornerIndex];

  expect(projectPoint(getHomography(TRAPEZOID), point)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

it('centres the viewfinder square in a portrait frame', () => {
  expect(getCenteredSquare({width: 720, height: 1280})).toEqual({
    x: 0,
    y: 280,
    width: 720,
    height: 720,
  });
});

it('measures corner error as a share of the side', () => {
  const shifted = getCorners({x: 5, y: 0, width: 100, height: 100});

  expect(getCornerError(shifted, SQUARE)).toBeCloseTo(0.05);
});

it('ignores corner numbering in the corner error', () => {
  expect(getCornerError(shiftCorners(SQUARE, 1), SQUARE)).toBe(0);
});

it('numbers corners from the top left', () => {
  expect(orientUpright(shiftCorners(TRAPEZOID, 3))).toEqual(TRAPEZOID);
});

it('numbers anticlockwise corners clockwise', () => {
  expect(orientUpright([...TRAPEZOID].reverse())).toEqual(TRAPEZOID);
});
