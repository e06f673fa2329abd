import {clear} from 'idb-keyval';
import type {RecordStatus} from '../../database/schema/records';
import {startApp} from '../../navigation/startApp';
import type {CatalogRelease} from '../../recognition/release';
import type {RouteName, RouteProps} from '../../services/routes';
import {fetchImage} from './camera/canvas';
import {
  createEmptyScene,
  createHeldImageScene,
  drawUnknownSleeve,
} from './camera/scenes';
import {createShelfScene, type PanSpeed} from './camera/shelfScene';
import {fileObjectStore} from './files';
import {PreviewNavigation} from './navigation/previewNavigation';
import {
  addConfirmedRecords,
  addSampleData,
  listSampleAlbums,
} from './sampleData';
import {createBrowserServices} from './services';

const SAMPLE_IMAGES = {
  cover: {directory: 'covers', extension: 'jpg', tiltDegrees: -3},
  barcode: {directory: 'barcodes', extension: 'png', tiltDegrees: 1},
  label: {directory: 'labels', extension: 'png', tiltDegrees: 0},
};

export type SampleImageKind = keyof typeof SAMPLE_IMAGES;

/** Starts the app, and returns the handle that the controls and browser tests use. */
export async function createPreview() {
  const services = await createBrowserServices();
  const runtime = await startApp(services);
  const navigation = new PreviewNavigation();
  const releases: CatalogRelease[] = await (
    await fetch('/sample/releases.json')
  ).json();
  const sampleAlbums = listSampleAlbums(releases);

  return {
    services,
    runtime,
    navigation,
    sampleAlbums,

    openScreen<Name extends RouteName>(name: Name, props: RouteProps[Name]) {
      navigation.getFocusedEntry().navigator.open(name, props);
    },

    addRecord: (release: CatalogRelease, status: RecordStatus) =>
      runtime.database.write(async transaction => {
        const [record] = await addConfirmedRecords(transaction, [
          {release, status},
        ]);
        return record;
      }),

    loadSampleData: () => addSampleData(runtime.database, sampleAlbums),

    async showSample(
      kind: SampleImageKind,
      releaseId: number,
      turnDegrees = 0,
    ) {
      const {directory, extension, tiltDegrees} = SAMPLE_IMAGES[kind];
      const image = await fetchImage(
        `/sample/${directory}/${releaseId}.${extension}`,
      );
      services.camera.scene = createHeldImageScene(
        image,
        tiltDegrees + turnDegrees,
      );
    },

    async showShelf(spinePieces: string[][], speed: PanSpeed) {
      services.camera.scene = await createShelfScene(spinePieces, speed);
    },

    async showUnknownSleeve() {
      services.camera.scene = createHeldImageScene(
        await drawUnknownSleeve(),
        2,
      );
    },

    showNothing() {
      services.camera.scene = createEmptyScene();
    },

    async resetToFreshInstall() {
      await Promise.all([clear(), clear(fileObjectStore)]);
      localStorage.clear();
      window.top?.location.reload();
    },
  };
}

export type Preview = Awaited<ReturnType<typeof createPreview>>;
