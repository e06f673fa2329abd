import {mapViewPointToFrame} from './frameView';

const FRAME_SIZE = {width: 100, height: 200};
const REGION = {x: 10, y: 20, width: 30, height: 50};

it.each([
  [0, {x: 12, y: 23}],
  [90, {x: 13, y: 68}],
  [180, {x: 38, y: 67}],
  [270, {x: 37, y: 22}],
])('maps a point of a region turned by %i degrees', (rotation, expected) => {
  const view = {region: REGION, rotation};

  expect(mapViewPointToFrame({x: 2, y: 3}, view, FRAME_SIZE)).toEqual(expected);
});

it('uses the whole frame when the view has no region', () => {
  const point = mapViewPointToFrame({x: 0, y: 0}, {rotation: 90}, FRAME_SIZE);

  expect(point).toEqual({x: 0, y: 200});
});
