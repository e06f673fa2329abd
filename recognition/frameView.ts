import type {FrameView, Point, Size} from './frame';

/** Converts `point` from the pixels of `view` to those of the whole frame. */
export function mapViewPointToFrame(
  point: Point,
  view: FrameView,
  frameSize: Size,
): Point {
  const {x, y, width, height} = view.region ?? {
    x: 0,
    y: 0,
    width: frameSize.width,
    height: frameSize.height,
  };
  switch (view.rotation ?? 0) {
    case 0:
      return {x: x + point.x, y: y + point.y};
    case 90:
      return {x: x + point.y, y: y + height - point.x};
    case 180:
      return {x: x + width - point.x, y: y + height - point.y};
    case 270:
      return {x: x + width - point.y, y: y + point.x};
  }
}
