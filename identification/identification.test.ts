import {saveCorrection} from '../database/corrections';
import {deleteRecord} from '../database/records';
import {createTestCatalog} from '../dev/testing/testCatalog';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords} from '../dev/testing/testRecords';
import {createAlbum} from './albums';
import {identifyBarcode} from './identifyBarcode';
import {identifyText, searchAlbums} from './identifyText';
import {resolveAlbums} from './resolveAlbums';

const BARCODE = '5012093712512';
const ORIGINAL = {
  releaseId: 1,
  masterId: 10,
  artist: 'Nick Drake',
  title: 'Pink Moon',
  catalogNo: 'ILPS 9184',
  year: 1972,
};
const REISSUE = {
  ...ORIGINAL,
  releaseId: 2,
  catalogNo: 'RE 5531',
  year: 2013,
  barcodes: [BARCODE],
};
const BLUE_WEEZER = {
  releaseId: 3,
  masterId: 20,
  artist: 'Weezer',
  title: 'Weezer',
  catalogNo: 'DGC 24629',
};
const GREEN_WEEZER = {
  releaseId: 4,
  masterId: 30,
  artist: 'Weezer',
  title: 'Weezer',
  catalogNo: 'GEF 93045',
};
const NO_MASTER = {
  releaseId: 5,
  masterId: null,
  artist: 'Harbour Lights',
  title: 'Winter Sessions',
};

async function createSources(...records) {
  const database = await createTestDatabase();
  const catalog = await createTestCatalog([
    ORIGINAL,
    REISSUE,
    BLUE_WEEZER,
    GREEN_WEEZER,
    NO_MASTER,
  ]);
  return {
    database,
    catalog,
    records: await addTestRecords(database, ...records),
  };
}

function identifySpine(sources, text) {
  return identifyText(sources, {kind: 'spine', text});
}

describe('outcome', () => {
  it.each([
    [
      'owned when another pressing of the master is on the shelf',
      [REISSUE],
      'owned',
    ],
    [
      'wanted when the master is on the wantlist',
      [{...REISSUE, status: 'wanted'}],
      'wanted',
    ],
    [
      'owned when the album is also on the wantlist',
      [{...REISSUE, status: 'wanted'}, ORIGINAL],
      'owned',
    ],
    ['new when the user has no copy', [BLUE_WEEZER], 'new'],
  ])('is %s', async (_name, records, expectedOutcome) => {
    const sources = await createSources(...records);

    const identification = await identifySpine(sources, 'NICK DRAKE PINK MOON');

    expect(identification).toMatchObject({
      status: 'matched',
      candidates: {0: {outcome: expectedOutcome}},
    });
  });

  it('ignores a deleted record', async () => {
    const sources = await createSources(ORIGINAL);
    await sources.database.write(transaction =>
      deleteRecord(transaction, sources.records[0].id),
    );

    const {candidates} = await identifySpine(sources, 'NICK DRAKE PINK MOON');

    expect(candidates[0].outcome).toBe('new');
  });

  it('does not match two releases that both have no master', async () => {
    const sources = await createSources({
      releaseId: 99,
      artist: 'Other',
      title: 'Unrelated',
    });

    const {candidates} = await identifySpine(
      sources,
      'HARBOUR LIGHTS WINTER SESSIONS',
    );

    expect(candidates[0].outcome).toBe('new');
  });

  it('is uncertain when a record with no master id has the same name', async () => {
    const sources = await createSources({
      artist: 'Nick Drake',
      title: 'Pink Moon',
    });

    const {isOutcomeCertain, candidates} = await identifyBarcode(
      sources,
      BARCODE,
    );

    expect(isOutcomeCertain).toBe(false);
    expect(candidates.map(candidate => candidate.outcome)).toEqual([
      'owned',
      'new',
    ]);
  });
});

describe('albums with the same name', () => {
  it('asks when only one of them is owned', async () => {
    const sources = await createSources(BLUE_WEEZER);

    const identification = await identifySpine(sources, 'WEEZER WEEZER');

    expect(identification).toMatchObject({
      status: 'unsure',
      isOutcomeCertain: false,
    });
  });

  it('is certain of an outcome that they share', async () => {
    const sources = await createSources(BLUE_WEEZER, GREEN_WEEZER);

    const identification = await identifySpine(sources, 'WEEZER WEEZER');

    expect(identification).toMatchObject({
      status: 'unsure',
      isOutcomeCertain: true,
    });
  });

  it('lists a hand-typed record once when it may be either', async () => {
    const sources = await createSources({artist: 'Weezer', title: 'Weezer'});
    const groups = [BLUE_WEEZER, GREEN_WEEZER].map(release => ({
      score: 0.7,
      albums: [createAlbum(release, 0.7)],
    }));

    const {candidates} = await resolveAlbums(sources, groups);

    expect(candidates.map(({release}) => release.masterId)).toEqual([
      null,
      20,
      30,
    ]);
  });

  it('tells them apart by catalogue number', async () => {
    const sources = await createSources(BLUE_WEEZER);

    const {status, candidates} = await identifySpine(
      sources,
      'WEEZER GEF 93045',
    );

    expect(status).toBe('matched');
    expect(candidates[0]).toMatchObject({
      release: {masterId: 30},
      outcome: 'new',
    });
  });
});

describe('pressings', () => {
  it("confirms a corrected barcode's pressing", async () => {
    const sources = await createSources();
    await sources.database.write(transaction =>
      saveCorrection(transaction, BARCODE, {releaseId: 2, recordId: null}),
    );

    const {candidates} = await identifyBarcode(sources, BARCODE);

    expect(candidates).toMatchObject([{isPressingConfirmed: true}]);
  });

  it('leaves the pressing unconfirmed for a name alone', async () => {
    const {candidates} = await identifySpine(
      await createSources(),
      'NICK DRAKE PINK MOON',
    );

    expect(candidates[0].isPressingConfirmed).toBe(false);
  });

  it('confirms the one pressing that carries a barcode', async () => {
    const {candidates} = await identifyBarcode(await createSources(), BARCODE);

    expect(candidates[0]).toMatchObject({
      release: {releaseId: 2},
      isPressingConfirmed: true,
    });
  });
});

describe('records missing from the catalog', () => {
  const HAND_TYPED = {
    artist: 'Quiet Orchard',
    title: 'Field Recordings',
    barcode: '4006381333931',
  };

  it('finds one by its text', async () => {
    const sources = await createSources(HAND_TYPED);

    const identification = await identifySpine(
      sources,
      'QUIET ORCHARD FIELD RECORDINGS',
    );

    expect(identification).toMatchObject({
      status: 'matched',
      candidates: {0: {outcome: 'owned'}},
    });
  });

  it('finds one by its barcode', async () => {
    const sources = await createSources(HAND_TYPED);

    const {candidates} = await identifyBarcode(sources, HAND_TYPED.barcode);

    expect(candidates).toMatchObject([
      {recordId: sources.records[0].id, outcome: 'owned'},
    ]);
  });
});

describe('corrections', () => {
  async function createCorrectedSources(text) {
    const sources = await createSources();
    await sources.database.write(transaction =>
      saveCorrection(transaction, text, {releaseId: 4, recordId: null}),
    );
    return sources;
  }

  it('matches corrected text with confidence 1, whatever its case and punctuation', async () => {
    const sources = await createCorrectedSources('Nick Drake - Pink Moon');

    const {candidates} = await identifySpine(sources, 'NICK DRAKE / PINK MOON');

    expect(candidates).toMatchObject([{release: {releaseId: 4}, score: 1}]);
  });

  it('never matches text that is only punctuation', async () => {
    const sources = await createCorrectedSources(':)');

    const {status} = await identifySpine(sources, '--');

    expect(status).toBe('unknown');
  });

  it('lists a corrected album once, ahead of the other search results', async () => {
    const sources = await createCorrectedSources('weezer');

    const albums = await searchAlbums(sources, 'weezer');

    expect(albums.map(album => album.release.masterId)).toEqual([30, 20]);
  });
});
