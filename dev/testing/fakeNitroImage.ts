import sharp, {type Sharp} from 'sharp';
import type {RgbaImage} from '../../recognition/frame';

interface Bitmap extends RgbaImage {
  isRecycled: boolean;
}

/**
 * The part of nitro-image's `Image` that the app uses, with Android's rules: a
 * crop must be inside the image, and an operation that changes nothing shares
 * the source's bitmap.
 */
export class FakeNitroImage {
  /** Every image made from this one, directly or not. */
  readonly derivedImages: FakeNitroImage[] = [];
  private readonly bitmap: Bitmap;

  constructor(
    pixels: RgbaImage | Bitmap,
    private readonly root?: FakeNitroImage,
  ) {
    this.bitmap =
      'isRecycled' in pixels ? pixels : {...pixels, isRecycled: false};
    root?.derivedImages.push(this);
  }

  get width(): number {
    return this.bitmap.width;
  }

  get height(): number {
    return this.bitmap.height;
  }

  get isDisposed(): boolean {
    return this.bitmap.isRecycled;
  }

  dispose(): void {
    this.bitmap.isRecycled = true;
  }

  async cropAsync(left: number, top: number, right: number, bottom: number) {
    const size = {width: right - left, height: bottom - top};
    return this.deriveImage(this.read().extract({left, top, ...size}), true);
  }

  async resizeAsync(width: number, height: number) {
    const resized = this.read().resize(width, height, {fit: 'fill'});
    return this.deriveImage(resized, true);
  }

  async rotateAsync(degrees: number) {
    return this.deriveImage(this.read().rotate(degrees), false);
  }

  async toRawPixelDataAsync() {
    const {buffer} = Uint8Array.from(await this.read().raw().toBuffer());
    return {
      buffer,
      width: this.width,
      height: this.height,
      pixelFormat: 'RGBA',
    };
  }

  async toEncodedImageDataAsync() {
    const {buffer} = Uint8Array.from(await this.read().jpeg().toBuffer());
    return {buffer, width: this.width, height: this.height, imageFormat: 'jpg'};
  }

  /** Writes no file; the path holds the image's size. */
  async saveToTemporaryFileAsync(): Promise<string> {
    return `/cache/${this.width}x${this.height}.jpg`;
  }

  private read(): Sharp {
    const {data, width, height, isRecycled} = this.bitmap;
    if (isRecycled) {
      throw new Error('Cannot use a recycled bitmap');
    }
    return sharp(Buffer.from(data), {raw: {width, height, channels: 4}});
  }

  private async deriveImage(pipeline: Sharp, canShareBitmap: boolean) {
    const {data, info} = await pipeline
      .raw()
      .toBuffer({resolveWithObject: true});
    const {width, height} = info;
    const isShared =
      canShareBitmap && width === this.width && height === this.height;
    return new FakeNitroImage(
      isShared ? this.bitmap : {data, width, height},
      this.root ?? this,
    );
  }
}
