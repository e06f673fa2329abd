import {Images} from 'react-native-nitro-image';
import type {ImageLoader} from '../../services/camera';
import {consumeImage} from './imageFrame';

const DOWNLOAD_TIMEOUT_MS = 20_000;

export const phoneImageLoader: ImageLoader = {
  async withRemoteImage(url, handleFrame) {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    // The decoders read only `buffer`, and detect its size and format.
    const image = await Images.loadFromEncodedImageDataAsync({
      buffer: await response.arrayBuffer(),
      width: 0,
      height: 0,
      imageFormat: 'jpg',
    });
    return consumeImage(image, handleFrame);
  },
};
