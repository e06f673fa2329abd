import {useEffect, useEffectEvent, useRef} from 'react';
import type {
  Camera,
  CameraPermission,
  CameraViewProps,
} from '../../../services/camera';
import {scanBarcodes} from './barcodes';
import {createCanvasFrame} from './canvasFrame';
import {recognizeLines, recognizeSpineLines} from './ocr';
import {createEmptyScene, type CameraScene} from './scenes';

const FRAME_INTERVAL_MS = 150;
const LIVE_PICTURE_INTERVAL_MS = 80;

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export class BrowserCamera implements Camera {
  permission: CameraPermission = 'granted';
  scene: CameraScene = createEmptyScene();
  /** The number of frames that the app has finished with. */
  frameCount = 0;

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  readonly View = createCameraView(this);
}

function createCameraView(camera: BrowserCamera) {
  return function BrowserCameraView({
    profile,
    isActive,
    onFrame,
    onBarcodes,
    onError,
  }: CameraViewProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    const deliverFrame = useEffectEvent(async () => {
      try {
        const source = await camera.scene.drawFrame();
        const canvas = canvasRef.current;
        if (canvas === null) {
          return;
        }
        Object.assign(canvas, {width: source.width, height: source.height});
        canvas.getContext('2d')?.drawImage(source, 0, 0);
        const barcodes = onBarcodes ? await scanBarcodes(source) : [];
        if (barcodes.length > 0) {
          onBarcodes?.(barcodes);
        }
        await onFrame?.(
          createCanvasFrame(
            source,
            profile === 'spine' ? recognizeSpineLines : recognizeLines,
          ),
        );
        camera.frameCount++;
      } catch (error) {
        console.error(error);
        onError(error as Error);
      }
    });

    useEffect(() => {
      let isRunning = isActive;
      async function runCamera() {
        while (isRunning) {
          await deliverFrame();
          await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
        }
      }
      void runCamera();
      return () => {
        isRunning = false;
      };
    }, [isActive]);

    useEffect(() => {
      const interval = setInterval(() => {
        const picture = camera.scene.drawLivePicture?.();
        if (picture) {
          canvasRef.current?.getContext('2d')?.drawImage(picture, 0, 0);
        }
      }, LIVE_PICTURE_INTERVAL_MS);
      return () => clearInterval(interval);
    }, []);

    return <canvas ref={canvasRef} aria-hidden style={CANVAS_STYLE} />;
  };
}
