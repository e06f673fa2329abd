import {listDigItems, startDig} from '../../database/digs';
import type {RecordDraft} from '../../database/records';
import {DigController} from '../../dig/digController';
import type {DigMode} from '../../dig/types';
import type {Frame, TextLine} from '../../recognition/frame';
import {addTestRecords} from './testRecords';
import {createTestRuntime} from './testRuntime';

export const OWNED = {
  releaseId: 1,
  masterId: 10,
  artist: 'Nick Drake',
  title: 'Pink Moon',
  catalogNo: 'ILPS 9184',
  barcodes: ['5012093712512'],
};
export const OWNED_REISSUE = {
  ...OWNED,
  releaseId: 2,
  catalogNo: 'RE 5531',
  barcodes: ['0602537134359'],
};
export const WANTED = {
  releaseId: 3,
  masterId: 20,
  artist: 'Alice Coltrane',
  title: 'Journey In Satchidananda',
  barcodes: ['4006381333931'],
};
export const NEW = {
  releaseId: 4,
  masterId: 30,
  artist: 'Talking Heads',
  title: 'Remain In Light',
  barcodes: ['0036000291452'],
};
const WANTED_NAMESAKE = {
  releaseId: 5,
  masterId: 40,
  artist: 'Peter Gabriel',
  title: 'Peter Gabriel',
};
export const NEW_NAMESAKE = {...WANTED_NAMESAKE, releaseId: 6, masterId: 50};

export const UNKNOWN_BARCODE = '9780201379624';
export const OWNED_LABEL = [
  'NICK DRAKE',
  'PINK MOON',
  'ILPS 9184',
  'All rights of the manufacturer reserved',
];
export const NAMESAKE_LABEL = [
  'PETER GABRIEL',
  'PETER GABRIEL',
  'Side one',
  'Solsbury Hill',
];

const RECORDS: Partial<RecordDraft>[] = [
  {...OWNED, isPressingConfirmed: true},
  {...WANTED, status: 'wanted'},
  {...WANTED_NAMESAKE, status: 'wanted'},
];

export function createTextLines(texts: string[]): TextLine[] {
  return texts.map((text, index) => {
    const [top, bottom, right] = [
      index * 40,
      index * 40 + 30,
      text.length * 18,
    ];
    return {
      text,
      corners: [
        {x: 0, y: top},
        {x: right, y: top},
        {x: right, y: bottom},
        {x: 0, y: bottom},
      ],
    };
  });
}

/** A frame whose text is `texts` at every rotation. */
export function createTextFrame(texts: string[]): Frame {
  return {
    width: 600,
    height: 600,
    readPixels: async size => ({
      ...size,
      data: new Uint8Array(size.width * size.height * 4),
    }),
    recognizeText: async () => createTextLines(texts),
    encodeJpeg: async () => Uint8Array.of(0xff, 0xd8),
  };
}

/** A dig in progress, for a user who owns `OWNED` and wants `WANTED` and `WANTED_NAMESAKE`. */
export async function createTestDig(
  mode: DigMode,
  options: Parameters<typeof createTestRuntime>[0] = {},
) {
  const releases = [
    OWNED,
    OWNED_REISSUE,
    WANTED,
    NEW,
    WANTED_NAMESAKE,
    NEW_NAMESAKE,
  ];
  const runtime = await createTestRuntime({releases, ...options});
  await addTestRecords(runtime.database, ...RECORDS);
  const {id: digId} = await runtime.database.write(transaction =>
    startDig(transaction, null),
  );
  const controller = new DigController(runtime, digId);
  controller.setMode(mode);

  return {
    runtime,
    digId,
    controller,
    getState: controller.store.getState,
    getPatterns: () => runtime.services.haptics.patterns,
    listItems: () => listDigItems(runtime.database.reader, digId),

    async showFrame(frame: Frame, frameCount = 2) {
      for (let index = 0; index < frameCount; index++) {
        await controller.scanner.handleFrame(frame);
      }
    },

    async showBarcode(values: string | string[], frameCount = 2) {
      for (let index = 0; index < frameCount; index++) {
        await controller.scanner.handleBarcodes(
          [values].flat().map(value => ({value, format: 'ean-13'})),
        );
      }
    },
  };
}
