import {Images} from 'react-native-nitro-image';
import {FakeNitroImage} from '../../dev/testing/fakeNitroImage';
import {phoneImageLoader} from './imageLoader';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromEncodedImageDataAsync: jest.fn()},
}));

const ART_URL = 'https://art.test/1.jpg';

afterEach(() => {
  jest.restoreAllMocks();
});

it('passes the decoded download to the handler', async () => {
  jest.spyOn(global, 'fetch').mockResolvedValue(new Response('abc'));
  Images.loadFromEncodedImageDataAsync.mockImplementation(
    async ({buffer}) =>
      new FakeNitroImage({
        width: buffer.byteLength,
        height: 1,
        data: new Uint8Array(4 * buffer.byteLength),
      }),
  );

  const width = await phoneImageLoader.withRemoteImage(
    ART_URL,
    async frame => frame.width,
  );

  expect(width).toBe(3);
});

it('rejects with the status of a failed download', async () => {
  jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(new Response('', {status: 404}));

  const result = phoneImageLoader.withRemoteImage(ART_URL, jest.fn());

  await expect(result).rejects.toThrow('status 404');
});
