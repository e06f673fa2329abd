import ReactNativeBlobUtil from 'react-native-blob-util';
import type {Image} from 'react-native-nitro-image';
import {NitroModules} from 'react-native-nitro-modules';
import type {TextRecognizer} from 'react-native-vision-camera-ocr-plus';
import type {Quadrilateral, TextLine} from '../../recognition/frame';

const JPEG_QUALITY = 90;

// The library's `PhotoRecognizer` opens an ML Kit client for each call and never
// closes it, so one instance serves every frame instead.
let recognizer: TextRecognizer | undefined;

/**
 * Reads `image` with ML Kit. It goes through a file because the library's
 * frame scanner returns the text of an earlier frame.
 */
export async function recognizeLines(image: Image): Promise<TextLine[]> {
  recognizer ??=
    NitroModules.createHybridObject<TextRecognizer>('TextRecognizer');
  const path = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY);
  try {
    const {blocks} = await recognizer.recognizePhoto(path, 'portrait');
    return (
      blocks
        .flatMap(block => block.lines)
        // The library computes `lineFrame.x` and `lineFrame.y` wrongly.
        .filter(line => line.lineCornerPoints.length === 4)
        .map(line => ({
          text: line.lineText,
          corners: line.lineCornerPoints as Quadrilateral,
        }))
    );
  } finally {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}
