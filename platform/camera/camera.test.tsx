import {act, render} from '@testing-library/react-native';
import {
  Camera,
  HybridFrameConverter,
  useFrameOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {FakeNitroImage} from '../../dev/testing/fakeNitroImage';
import {phoneCamera} from './camera';

const mockScanImage = jest.fn();

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: () => ({scanCodesInImageAsync: mockScanImage}),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  HybridFrameConverter: {convertFrameToImageAsync: jest.fn()},
  useFrameOutput: jest.fn(() => 'frameOutput'),
  VisionCamera: {requestCameraPermission: jest.fn()},
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable(initialValue) {
    let value = initialValue;
    return {getBlocking: () => value, setBlocking: next => (value = next)};
  },
  scheduleOnRN: (callback, value) => queueMicrotask(() => callback(value)),
}));

const getLastOptions = mock => mock.mock.lastCall[0];

function renderCamera(props = {}, {hasTorch = true, maxZoom = 8} = {}) {
  const controller = {
    device: {hasTorch},
    maxZoom,
    setZoom: jest.fn(async () => {}),
    setTorchMode: jest.fn(async () => {}),
  };
  Camera.mockImplementation(({ref}) => {
    ref.current = {controller};
    return null;
  });
  const onError = jest.fn();
  const view = render(
    <phoneCamera.View
      profile="cover"
      isActive
      isTorchOn={false}
      onError={onError}
      {...props}
    />,
  );
  return {...view, controller, onError};
}

function startPreview() {
  return act(async () => getLastOptions(Camera).onPreviewStarted());
}

async function emitFrame() {
  const image = new FakeNitroImage({
    width: 1,
    height: 2,
    data: new Uint8Array(8),
  });
  const cameraFrame = {image, dispose: jest.fn()};
  await act(async () => getLastOptions(useFrameOutput).onFrame(cameraFrame));
  return cameraFrame;
}

const neverSettle = () => new Promise(() => {});

beforeEach(() => {
  jest.clearAllMocks();
  HybridFrameConverter.convertFrameToImageAsync.mockImplementation(
    async cameraFrame => cameraFrame.image,
  );
});

describe('permission', () => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reports %s as %s', async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await phoneCamera.getPermission()).toBe(expected);
  });

  it('reports a refused request as denied', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(false);

    expect(await phoneCamera.requestPermission()).toBe('denied');
  });
});

describe('session', () => {
  it('requests 4K frames for spines', () => {
    renderCamera({profile: 'spine'});

    expect(getLastOptions(useFrameOutput).targetResolution).toEqual({
      width: 2160,
      height: 3840,
    });
  });

  it('zooms no further than the camera can', async () => {
    const {controller} = renderCamera({profile: 'barcode'}, {maxZoom: 1.2});

    await startPreview();

    expect(controller.setZoom).toHaveBeenCalledWith(1.2);
  });

  it('turns the torch on again after each start', async () => {
    const {controller} = renderCamera({isTorchOn: true});

    await startPreview();
    await startPreview();

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('leaves the torch alone on a camera that has none', async () => {
    const {controller} = renderCamera({isTorchOn: true}, {hasTorch: false});

    await startPreview();

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });
});

describe('frames', () => {
  it('returns the buffer to the camera while the handler runs', async () => {
    renderCamera({onFrame: neverSettle});

    const cameraFrame = await emitFrame();

    expect(cameraFrame.dispose).toHaveBeenCalledTimes(1);
  });

  it('drops and disposes of a frame while the handler is pending', async () => {
    const onFrame = jest.fn(neverSettle);
    renderCamera({onFrame});
    await emitFrame();

    const droppedFrame = await emitFrame();

    expect(onFrame).toHaveBeenCalledTimes(1);
    expect(droppedFrame.dispose).toHaveBeenCalledTimes(1);
  });

  it('disposes of the image when the handler settles', async () => {
    renderCamera({onFrame: async () => {}});

    const {image} = await emitFrame();

    expect(image.isDisposed).toBe(true);
  });

  it('reports a rejected handler', async () => {
    const error = new Error('OCR failed');
    const {onError} = renderCamera({onFrame: () => Promise.reject(error)});

    await emitFrame();

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('delivers the next frame after a failed conversion', async () => {
    const onFrame = jest.fn(async () => {});
    renderCamera({onFrame});
    HybridFrameConverter.convertFrameToImageAsync.mockRejectedValueOnce(
      new Error('Frame is invalid'),
    );
    await emitFrame();

    await emitFrame();

    expect(onFrame).toHaveBeenCalledWith(
      expect.objectContaining({width: 1, height: 2}),
    );
  });

  it('delivers no frame after unmounting', async () => {
    const onFrame = jest.fn(async () => {});
    const {unmount} = renderCamera({onFrame});
    unmount();

    await emitFrame();

    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('barcodes', () => {
  it('reports a barcode while the frame handler is still running', async () => {
    mockScanImage.mockResolvedValue([
      {format: 'upc-a', rawValue: '093624755524'},
    ]);
    const onBarcodes = jest.fn();
    renderCamera({onFrame: neverSettle, onBarcodes});

    await emitFrame();

    expect(onBarcodes).toHaveBeenCalledWith([
      {format: 'upc-a', value: '093624755524'},
    ]);
  });

  it('reports nothing for a frame with no readable barcode', async () => {
    mockScanImage.mockResolvedValue([{format: 'ean-13', rawValue: undefined}]);
    const onBarcodes = jest.fn();
    renderCamera({profile: 'barcode', onBarcodes});

    await emitFrame();

    expect(onBarcodes).not.toHaveBeenCalled();
  });

  it('keeps the image for the scanner after the frame handler rejects', async () => {
    mockScanImage.mockImplementation(neverSettle);
    renderCamera({
      onFrame: () => Promise.reject(new Error('OCR failed')),
      onBarcodes: jest.fn(),
    });

    const {image} = await emitFrame();

    expect(image.isDisposed).toBe(false);
  });

  it('does not scan without a barcode handler', async () => {
    renderCamera({profile: 'spine', onFrame: async () => {}});

    await emitFrame();

    expect(mockScanImage).not.toHaveBeenCalled();
  });
});
