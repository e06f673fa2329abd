import type {Point, Size} from '../../recognition/frame';

/** Maps a frame pixel to the view, which shows the frame centred and scaled to cover. */
export function mapFramePointToView(
  point: Point,
  frame: Size,
  view: Size,
): Point {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  return {
    x: (point.x - frame.width / 2) * scale + view.width / 2,
    y: (point.y - frame.height / 2) * scale + view.height / 2,
  };
}
