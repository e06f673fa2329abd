import type {Preview} from '../preview';
import {CameraControls} from './CameraControls';
import {PhoneControls} from './PhoneControls';

export function PreviewControls({preview}: {preview: Preview}) {
  return (
    <>
      <PhoneControls preview={preview} />
      <CameraControls preview={preview} />
    </>
  );
}
