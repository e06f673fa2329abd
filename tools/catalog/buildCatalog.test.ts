import {
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {getCheckDigit} from '../../recognition/barcode';
import {matchText} from '../../recognition/text/matchText';
import {openCatalogFile} from '../node/catalogFile';
import {buildCatalog} from './buildCatalog';
import {readVinylReleases} from './sourceRelease';

let directory: string;
let outputPath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'riffle-catalog-'));
  outputPath = path.join(directory, 'catalog.sqlite');
});

afterEach(() => rmSync(directory, {recursive: true}));

function createRelease(
  id: number,
  {
    artists = '<artist><name>Can</name></artist>',
    title = 'Future Days',
    medium = 'Vinyl',
    size = 'LP',
    extra = '',
  } = {},
) {
  return `<release id="${id}"><artists>${artists}</artists><title>${title}</title>
    <formats><format name="${medium}" qty="1" text="">
      <descriptions><description>${size}</description></descriptions>
    </format></formats>${extra}</release>`;
}

const createDump = (releases: string[]) =>
  gzipSync(`<releases>${releases.join('\n')}</releases>`);

function buildDump(dump: Uint8Array, maxByteCount?: number) {
  const dumpPath = path.join(directory, 'releases.xml.gz');
  writeFileSync(dumpPath, dump);
  const releases = readVinylReleases(dumpPath);
  return buildCatalog({releases, outputPath, maxByteCount});
}

async function buildAndOpen(releases: string[], maxByteCount?: number) {
  await buildDump(createDump(releases), maxByteCount);
  return openCatalogFile(outputPath);
}

describe('reading a dump', () => {
  it('reads a release in the old layout, with empty elements', async () => {
    const catalog = await buildAndOpen([
      createRelease(4, {
        artists: `<artist><id>1</id><name>Sef (3)</name><anv/><join>&amp;</join></artist>
          <artist><id>2</id><name>V&#248;r</name><anv/><join>,</join></artist>`,
        extra: `<labels><label name="Spoon (2)" catno="none"/><label name="Mute" catno="M 35"/></labels>
          <country>UK</country><released>1999-03-00</released><master_id>0</master_id>
          <tracklist><track><title>Spray</title></track></tracklist>
          <identifiers>
            <identifier type="Barcode" value="0 9362-47555-2 4"/>
            <identifier type="Barcode" value="093624755525"/>
            <identifier type="Matrix / Runout" value="5012093712512"/>
          </identifiers>`,
      }),
    ]);

    expect(await catalog.getReleases([4])).toEqual([
      {
        releaseId: 4,
        masterId: null,
        artist: 'Sef & Vør',
        title: 'Future Days',
        label: 'Spoon',
        catalogNo: 'M 35',
        year: 1999,
        format: 'LP',
        country: 'UK',
        barcodes: ['0093624755524'],
      },
    ]);
  });

  it('skips releases that are not on vinyl', async () => {
    const catalog = await buildAndOpen([
      createRelease(1),
      createRelease(2, {medium: 'CD'}),
    ]);

    expect(catalog.info.releaseCount).toBe(1);
  });

  it('makes the printed name variation searchable', async () => {
    const artists =
      '<artist><name>Richard D. James</name><anv>Aphex Twin</anv></artist>';
    const catalog = await buildAndOpen([
      createRelease(1, {artists, title: 'Syro'}),
    ]);

    const match = await matchText(catalog, {
      kind: 'spine',
      text: 'APHEX TWIN SYRO',
    });

    expect(match.status).toBe('matched');
  });

  it("makes a release's second catalogue number searchable", async () => {
    const extra =
      '<labels><label name="A" catno="UAS 29505"/><label name="B" catno="SPOON 009"/></labels>';
    const catalog = await buildAndOpen([createRelease(1, {extra})]);

    const match = await matchText(catalog, {kind: 'typed', text: 'spoon 009'});

    expect(match.candidates[0].catalogNoReleaseIds).toEqual([1]);
  });
});

describe.each([
  [
    'a truncated download',
    createDump([createRelease(2)]).subarray(0, 90),
    'truncated or malformed',
  ],
  [
    'XML that ends early',
    gzipSync(`<releases>${createRelease(2)}`),
    'unclosed tag',
  ],
  ['a file that is not gzip', Buffer.from('<html>'), 'truncated or malformed'],
  [
    'a dump of masters',
    gzipSync('<masters/>'),
    'must be <releases>, received <masters>',
  ],
  ['a dump with no vinyl', createDump([]), 'no vinyl release'],
])('given %s', (_name, dump, expectedMessage) => {
  it('says what is wrong', async () => {
    await expect(buildDump(dump)).rejects.toThrow(expectedMessage);
  });

  it('leaves the earlier catalog and no partial file', async () => {
    await buildDump(createDump([createRelease(1)]));
    const {ino} = statSync(outputPath);

    await buildDump(dump).catch(() => {});

    expect([statSync(outputPath).ino, readdirSync(directory)]).toEqual([
      ino,
      ['catalog.sqlite', 'releases.xml.gz'],
    ]);
  });
});

describe('a size limit', () => {
  const MAX_BYTE_COUNT = 120_000;
  const createRange = (start: number, count: number) =>
    Array.from({length: count}, (_, index) => start + index);
  const createAlbums = (ids: number[], size: string) =>
    ids.map(id => createRelease(id, {size, title: (id ** 4).toString(36)}));
  const singles = createAlbums(createRange(1000, 2000), '7"');
  const lpIds = createRange(5000, 50);

  it('keeps the file within the limit', async () => {
    await buildDump(createDump(singles), MAX_BYTE_COUNT);

    expect(statSync(outputPath).size).toBeLessThanOrEqual(MAX_BYTE_COUNT);
  });

  it('reports what it dropped', async () => {
    const report = await buildDump(createDump(singles), MAX_BYTE_COUNT);

    expect(report.droppedAlbumCount).toBe(2000 - report.info.albumCount);
  });

  it('keeps LPs before other formats', async () => {
    const releases = [...singles, ...createAlbums(lpIds, 'LP')];

    const catalog = await buildAndOpen(releases, MAX_BYTE_COUNT);

    expect(await catalog.getReleases(lpIds)).toHaveLength(lpIds.length);
  });

  it('thins repeated pressings before it drops an album', async () => {
    const pressings = createRange(10_000, 4000).map(id =>
      createRelease(id, {extra: '<master_id>9</master_id>'}),
    );
    const dump = createDump([...pressings, ...singles.slice(0, 50)]);

    expect(await buildDump(dump, MAX_BYTE_COUNT)).toMatchObject({
      droppedAlbumCount: 0,
      info: {albumCount: 51},
    });
  });

  it('keeps the pressing with a distinct barcode when it thins', async () => {
    const barcode = `200000000001${getCheckDigit('200000000001')}`;
    const extra = '<master_id>9</master_id>';
    const identifiers = `<identifiers><identifier type="Barcode" value="${barcode}"/></identifiers>`;
    const releases = [
      ...createRange(10_000, 4000).map(id => createRelease(id, {extra})),
      createRelease(20_000, {extra: extra + identifiers}),
    ];

    const catalog = await buildAndOpen(releases, MAX_BYTE_COUNT);

    expect(await catalog.findByBarcode(barcode)).toHaveLength(1);
  });

  it('fails when no release fits', async () => {
    await expect(buildDump(createDump(singles), 1000)).rejects.toThrow(
      'No release fits in 1000 bytes',
    );
  });
});
