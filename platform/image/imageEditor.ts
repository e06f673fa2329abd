import type {Image} from 'react-native-nitro-image';
import type {Rectangle, Size} from '../../recognition/frame';

function hasSize(image: Image, size: Size): boolean {
  return image.width === size.width && image.height === size.height;
}

/**
 * Applies operations to a source image, which it never disposes of.
 *
 * An operation that would change nothing is skipped. Android would return a
 * second handle to the same bitmap, and disposing of either recycles both.
 */
export class ImageEditor {
  image: Image;

  constructor(private readonly source: Image) {
    this.image = source;
  }

  /** Keeps the whole pixels of `region` that are inside the image. */
  async crop(region: Rectangle): Promise<void> {
    const left = Math.max(0, Math.round(region.x));
    const top = Math.max(0, Math.round(region.y));
    const right = Math.min(
      this.image.width,
      Math.round(region.x + region.width),
    );
    const bottom = Math.min(
      this.image.height,
      Math.round(region.y + region.height),
    );
    if (!hasSize(this.image, {width: right - left, height: bottom - top})) {
      this.replaceImage(await this.image.cropAsync(left, top, right, bottom));
    }
  }

  /** Turns the pixels clockwise; the image grows to hold the result. */
  async rotate(degrees: number): Promise<void> {
    if (degrees !== 0) {
      this.replaceImage(await this.image.rotateAsync(degrees));
    }
  }

  /** Halves repeatedly, since Android's bilinear filter aliases past 2:1. */
  async resize(exactSize: Size): Promise<void> {
    const size = {
      width: Math.max(1, Math.round(exactSize.width)),
      height: Math.max(1, Math.round(exactSize.height)),
    };
    while (!hasSize(this.image, size)) {
      const width = Math.max(size.width, Math.ceil(this.image.width / 2));
      const height = Math.max(size.height, Math.ceil(this.image.height / 2));
      this.replaceImage(await this.image.resizeAsync(width, height));
    }
  }

  /** Frees the edited image. */
  dispose(): void {
    this.replaceImage(this.source);
  }

  private replaceImage(image: Image): void {
    if (this.image !== this.source) {
      this.image.dispose();
    }
    this.image = image;
  }
}
