import {updateDigItem} from '../database/digs';
import {
  createCoverFrame,
  createTestCoverDig,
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
import {addTestRecords} from '../dev/testing/testRecords';
import {identifyBarcode} from '../identification/identifyBarcode';
import {addCardRecord} from './collection';
import {DigController} from './digController';

async function showNamesake() {
  const dig = await createTestDig('label');
  await dig.showFrame(createTextFrame(NAMESAKE_LABEL));
  return dig;
}

describe('Check these', () => {
  it('keeps an opened check on screen while a named sleeve is in view', async () => {
    const dig = await showNamesake();
    await dig.showFrame(createTextFrame(OWNED_LABEL));

    dig.controller.openCheck(dig.getState().checks[0]);
    await dig.showFrame(createTextFrame(OWNED_LABEL));

    expect(dig.getState().card.kind).toBe('miss');
    expect(dig.getPatterns()).toEqual(['long']);
  });

  it('adds a wanted alternative that "Not this" reveals', async () => {
    const {controller, getState} = await showNamesake();
    await controller.pickCandidate(
      getState().card,
      getState().card.candidates[1],
    );

    await controller.rejectResult(getState().card);

    expect(getState().checks).toHaveLength(1);
  });

  it('does not count a checked sleeve twice after a restart', async () => {
    const dig = await showNamesake();
    const resumed = new DigController(dig.runtime, dig.digId);
    resumed.setMode('label');
    await resumed.restoreChecks();

    await resumed.scanner.handleFrame(createTextFrame(NAMESAKE_LABEL));

    expect(await dig.listItems()).toHaveLength(1);
  });
});

describe('a double tap', () => {
  it('on a candidate buzzes once', async () => {
    const {controller, getState, getPatterns} = await showNamesake();
    const {card} = getState();

    await Promise.all([
      controller.pickCandidate(card, card.candidates[0]),
      controller.pickCandidate(card, card.candidates[0]),
    ]);

    expect(getPatterns()).toEqual(['short short']);
  });

  it('on "None of these" leaves one entry', async () => {
    const {controller, getState, listItems} = await showNamesake();
    const {card} = getState();

    await Promise.all([
      controller.dismissCandidates(card),
      controller.dismissCandidates(card),
    ]);

    expect(await listItems()).toHaveLength(1);
  });

  it('on a typed name buzzes once', async () => {
    const {controller, getPatterns} = await createTestDig('typed');

    await Promise.all([
      controller.submitText('nick drake pink moon'),
      controller.submitText('nick drake pink moon'),
    ]);

    expect(getPatterns()).toEqual(['long']);
  });

  it.each(['owned', 'wanted'])('adds one %s record', async status => {
    const dig = await createTestDig('barcode');
    await dig.showBarcode(NEW.barcodes[0]);
    const addRecord = () =>
      dig.runtime.database.write(transaction =>
        addCardRecord(transaction, dig.getState().card, status),
      );

    await Promise.all([addRecord(), addRecord()]);

    expect(
      await dig.runtime.database.sqlReader.execute(
        "select status from records where source = 'dig'",
      ),
    ).toEqual([[status]]);
  });
});

describe('an action on a held card', () => {
  async function holdOwnedCard() {
    const dig = await createTestDig('barcode');
    await dig.showBarcode(OWNED.barcodes[0]);
    const releaseCard = dig.controller.store.holdCard();
    await dig.showBarcode(WANTED.barcodes[0]);
    return {dig, releaseCard, card: dig.getState().card};
  }

  it('does not release the card', async () => {
    const {dig, card} = await holdOwnedCard();

    await dig.controller.pickPressing(card, card.candidate.pressings[0]);

    expect(dig.getState().card.itemId).toBe(card.itemId);
  });

  it("keeps the next sleeve's card waiting", async () => {
    const {dig, card, releaseCard} = await holdOwnedCard();

    await dig.controller.rejectResult(card);
    releaseCard();

    expect(dig.getState().card.candidate.outcome).toBe('wanted');
  });
});

describe('Remember', () => {
  it('is offered when a label names a sleeve whose cover was missed', async () => {
    const dig = await createTestCoverDig();
    await dig.showFrame(createCoverFrame(1));
    dig.controller.setMode('label');

    await dig.showFrame(createTextFrame(OWNED_LABEL));

    expect(dig.getState().card.precedingMiss).toMatchObject({method: 'cover'});
  });

  it('is undone for a barcode by "Not this"', async () => {
    const dig = await createTestDig('barcode');
    await dig.showBarcode(UNKNOWN_BARCODE);
    await dig.controller.submitText('nick drake pink moon');
    const {card} = dig.getState();
    await dig.controller.rememberPrecedingMiss(card, card.precedingMiss);

    await dig.controller.rejectResult(dig.getState().card);

    expect(await identifyBarcode(dig.runtime, UNKNOWN_BARCODE)).toMatchObject({
      status: 'unknown',
    });
  });
});

describe('the journal', () => {
  it('moves a note to the album picked after "Not this"', async () => {
    const {controller, getState, listItems, runtime} = await showNamesake();
    await controller.pickCandidate(
      getState().card,
      getState().card.candidates[0],
    );
    await runtime.database.write(transaction =>
      updateDigItem(transaction, getState().card.itemId, {note: 'Seam split'}),
    );

    await controller.rejectResult(getState().card);
    await controller.pickCandidate(
      getState().card,
      getState().card.candidates[0],
    );

    expect(await listItems()).toMatchObject([
      {outcome: 'new', note: 'Seam split'},
    ]);
  });

  it("keeps a barcode's entry when a later cover of its album is rejected", async () => {
    const dig = await createTestCoverDig();
    await dig.controller.submitText(OWNED.barcodes[0]);
    dig.controller.setMode('cover');
    await dig.showFrame(createCoverFrame(1, ['NICK DRAKE', 'PINK MOON']));

    await dig.controller.rejectResult(dig.getState().card);

    expect(await dig.listItems()).toMatchObject([{method: 'barcode'}]);
  });

  it('counts a hand-typed record once after "Got it"', async () => {
    const dig = await createTestDig('typed');
    const {database} = dig.runtime;
    await addTestRecords(database, {
      artist: 'Harbour Lights',
      title: 'Winter Sessions',
      status: 'wanted',
    });
    await dig.controller.submitText('harbour lights winter sessions');
    await database.write(transaction =>
      addCardRecord(transaction, dig.getState().card, 'owned'),
    );
    dig.controller.setMode('typed');

    await dig.controller.submitText('harbour lights winter sessions');

    expect(await dig.listItems()).toHaveLength(1);
  });
});
