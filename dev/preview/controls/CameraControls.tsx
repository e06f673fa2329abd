import {useState} from 'react';
import {createPhotoScene, createWebcamScene} from '../camera/scenes';
import type {Preview} from '../preview';

export function CameraControls({preview}: {preview: Preview}) {
  const {camera} = preview.services;
  const [albumIndex, setAlbumIndex] = useState(0);
  const {releaseId, barcodes} = preview.sampleAlbums[albumIndex].release;

  async function showPhoto(file: File | undefined) {
    if (file !== undefined) {
      camera.scene = createPhotoScene(await createImageBitmap(file));
    }
  }

  return (
    <fieldset>
      <legend>In front of the camera</legend>
      <p>Load the sample data, start a dig, then hold up a record.</p>
      <select
        aria-label="Record"
        onChange={event => setAlbumIndex(event.target.selectedIndex)}>
        {preview.sampleAlbums.map(({release, outcome}) => (
          <option key={release.releaseId}>
            {outcome}: {release.artist}, {release.title}
          </option>
        ))}
      </select>
      <button onClick={() => preview.showSample('cover', releaseId)}>
        Cover
      </button>
      <button
        disabled={barcodes.length === 0}
        onClick={() => preview.showSample('barcode', releaseId)}>
        Barcode
      </button>
      <button onClick={() => preview.showSample('label', releaseId)}>
        Label
      </button>
      <button onClick={preview.showUnknownSleeve}>Unknown sleeve</button>
      <button onClick={preview.showNothing}>Nothing</button>
      <button
        onClick={async () => {
          camera.scene = await createWebcamScene();
        }}>
        Webcam
      </button>
      <label>
        Choose or drop a photo{' '}
        <input
          type="file"
          accept="image/*"
          onChange={event => showPhoto(event.target.files?.[0])}
        />
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => {
            camera.permission = event.target.checked ? 'denied' : 'granted';
          }}
        />
        Deny the camera permission
      </label>
    </fieldset>
  );
}
