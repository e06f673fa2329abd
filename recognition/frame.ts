export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** Corners in order: top left, top right, bottom right, bottom left. */
export type Quadrilateral = [Point, Point, Point, Point];

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** Row-major pixels, 4 bytes each, with no row padding. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

export interface TextLine {
  text: string;
  /** In reading orientation: `corners[0]` to `corners[1]` is the text direction. */
  corners: Quadrilateral;
}

/** Selects part of a frame: cropped to `region`, then turned by `rotation`. */
export interface FrameView {
  /** In frame pixels. Defaults to the whole frame. */
  region?: Rectangle;
  rotation?: Rotation;
}

export interface PhotoView extends FrameView {
  /** After `rotation`: turns `degrees` more about the centre, then keeps the central `size`. */
  deskew?: {degrees: number; size: Size};
}

/** An upright still image: a camera frame, a photo or downloaded art. */
export interface Frame extends Size {
  /** Returns `region` scaled to exactly `size`. */
  readPixels(size: Size, region?: Rectangle): Promise<RgbaImage>;
  /** Returns the lines in `view`, with corners in the frame's own pixels. */
  recognizeText(view?: FrameView): Promise<TextLine[]>;
  /** Returns `view` as a JPEG without metadata, at most `maxSide` pixels a side. */
  encodeJpeg(maxSide: number, view?: PhotoView): Promise<Uint8Array>;
}
