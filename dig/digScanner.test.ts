import {addPersonalCover} from '../database/personalCovers';
import {
  createCoverFrame,
  createTestCoverDig,
  TURNED_SEED_OFFSET,
} from '../dev/testing/testCoverDig';
import {
  createTestDig,
  createTextFrame,
  NAMESAKE_LABEL,
  NEW,
  OWNED,
  OWNED_LABEL,
  UNKNOWN_BARCODE,
  WANTED,
} from '../dev/testing/testDig';
import {createTestEmbedding} from '../dev/testing/testEmbeddings';
import {grantTestPremium} from '../dev/testing/testPremium';
import {createDraft} from '../dev/testing/testRecords';

const OWNED_TEXT = ['NICK DRAKE', 'PINK MOON'];
const WANTED_TEXT = ['ALICE COLTRANE', 'JOURNEY IN SATCHIDANANDA'];

function advanceClock(durationMs) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

describe('two labels with the same rights text', () => {
  const RIGHTS_TEXT = [
    'All rights of the manufacturer and of the owner of the recorded work reserved',
    'Unauthorised public performance broadcasting copying hiring prohibited',
  ];
  const ownedFrame = createTextFrame([...OWNED_LABEL, ...RIGHTS_TEXT]);
  const namesakeFrame = createTextFrame([...NAMESAKE_LABEL, ...RIGHTS_TEXT]);

  it('adds a check for an unsure wanted label after a named one', async () => {
    const dig = await createTestDig('label');
    await dig.showFrame(ownedFrame);

    await dig.showFrame(namesakeFrame);

    expect(dig.getState().checks).toHaveLength(1);
  });

  it('keeps the check when the next label is named', async () => {
    const dig = await createTestDig('label');
    await dig.showFrame(namesakeFrame);

    await dig.showFrame(ownedFrame);

    expect(dig.getState().checks).toHaveLength(1);
  });
});

describe('covers', () => {
  it('buzzes for the next sleeve of a series that differs only in its text', async () => {
    const dig = await createTestCoverDig();
    await dig.showFrame(createCoverFrame(1, OWNED_TEXT));

    await dig.showFrame(createCoverFrame(1, WANTED_TEXT), 3);

    expect(dig.getPatterns()).toEqual(['long', 'short short']);
  });

  it('reads text that becomes legible after many misses', async () => {
    const dig = await createTestCoverDig();
    await dig.showFrame(createCoverFrame(1), 7);

    await dig.showFrame(createCoverFrame(1, WANTED_TEXT), 3);

    expect(await dig.listItems()).toMatchObject([{outcome: 'wanted'}]);
  });

  it('keeps the result of a sleeve that only the thorough search matches', async () => {
    const dig = await createTestCoverDig();
    await dig.runtime.database.write(transaction =>
      addPersonalCover(transaction, {
        embedding: createTestEmbedding(1 + TURNED_SEED_OFFSET),
        release: createDraft(OWNED),
        recordId: null,
        origin: 'art',
      }),
    );

    await dig.showFrame(createCoverFrame(1), 6);

    expect(await dig.listItems()).toMatchObject([{outcome: 'owned'}]);
  });

  it('buzzes again for an album that left the view and returned', async () => {
    const dig = await createTestCoverDig();
    await dig.showFrame(createCoverFrame(1, OWNED_TEXT));
    await dig.showFrame(createTextFrame([]), 6);

    await dig.showFrame(createCoverFrame(1, OWNED_TEXT));

    expect(dig.getPatterns()).toEqual(['long', 'long']);
  });

  it('drops the outline of a frame that ends after a mode change', async () => {
    const dig = await createTestCoverDig();
    const pendingWork = dig.showFrame(createCoverFrame(1), 1);

    dig.controller.setMode('barcode');
    await pendingWork;

    expect(dig.getState().outline).toBeNull();
  });
});

describe('barcodes', () => {
  it('buzzes for a cover one second after a barcode', async () => {
    const dig = await createTestCoverDig();
    await dig.showBarcode(NEW.barcodes[0]);
    advanceClock(1000);

    await dig.showFrame(createCoverFrame(1, WANTED_TEXT), 1);

    expect(dig.getPatterns()).toEqual(['short short']);
  });

  it('does not report the back cover around a barcode as a miss', async () => {
    const dig = await createTestCoverDig();
    await dig.showBarcode(NEW.barcodes[0]);
    advanceClock(1000);

    await dig.showFrame(createCoverFrame(1), 3);

    expect(dig.getState().card.kind).toBe('result');
  });

  it('ignores a shop sticker that was seen beside a known barcode', async () => {
    const dig = await createTestDig('barcode');
    await dig.showBarcode([UNKNOWN_BARCODE, OWNED.barcodes[0]]);

    await dig.showBarcode(UNKNOWN_BARCODE);

    expect(await dig.listItems()).toMatchObject([{outcome: 'owned'}]);
  });

  it('does not alternate between two known barcodes in view', async () => {
    const dig = await createTestDig('barcode');
    await dig.showBarcode([OWNED.barcodes[0], WANTED.barcodes[0]]);

    await dig.showBarcode([WANTED.barcodes[0], OWNED.barcodes[0]]);

    expect(dig.getPatterns()).toEqual(['long']);
  });

  it('keeps a confirmed pressing when its catalogue number fits several', async () => {
    const repress = {...OWNED, releaseId: 7, barcodes: []};
    const dig = await createTestDig('label', {releases: [OWNED, repress]});
    await grantTestPremium(dig.runtime.store);
    await dig.showBarcode(OWNED.barcodes[0]);
    advanceClock(2000);

    await dig.showFrame(createTextFrame(OWNED_LABEL));

    expect(dig.getState().card.candidate.isPressingConfirmed).toBe(true);
  });
});

describe('when a journal write fails', () => {
  async function failFirstWrite() {
    const dig = await createTestDig('barcode');
    await dig.showBarcode(NEW.barcodes[0]);
    jest
      .spyOn(dig.runtime.database, 'write')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(dig.showBarcode(WANTED.barcodes[0])).rejects.toThrow('FULL');
    return dig;
  }

  it("removes the previous sleeve's card", async () => {
    const dig = await failFirstWrite();

    expect(dig.getState().card).toBeNull();
  });

  it('saves on the next frame without a second buzz', async () => {
    const dig = await failFirstWrite();

    await dig.showBarcode(WANTED.barcodes[0]);

    expect(await dig.listItems()).toHaveLength(2);
    expect(dig.getPatterns()).toEqual(['short short']);
  });
});
