import {
  createTestDig,
  NEW,
  OWNED,
  OWNED_REISSUE,
  UNKNOWN_BARCODE,
  WANTED,
} from '../dev/testing/testDig';
import {getPressingVerdict} from './pressing';

it.each([
  ['one long pulse for an owned album', OWNED, ['long']],
  ['two short pulses for a wanted album', WANTED, ['short short']],
  ['nothing for a new album', NEW, []],
])('plays %s', async (_name, release, expectedPatterns) => {
  const dig = await createTestDig('barcode');

  await dig.showBarcode(release.barcodes[0]);

  expect(dig.getState().card.candidate.release.title).toBe(release.title);
  expect(dig.getPatterns()).toEqual(expectedPatterns);
});

it('ignores a barcode seen in one frame only', async () => {
  const dig = await createTestDig('barcode');

  await dig.showBarcode(OWNED.barcodes[0], 1);

  expect(dig.getState().card).toBeNull();
});

it('buzzes once and saves one entry while a sleeve stays in view', async () => {
  const dig = await createTestDig('barcode');

  await dig.showBarcode(OWNED.barcodes[0], 10);

  expect(dig.getPatterns()).toEqual(['long']);
  expect(await dig.listItems()).toMatchObject([
    {method: 'barcode', outcome: 'owned'},
  ]);
});

it('does not count a sleeve twice after flipping back', async () => {
  const dig = await createTestDig('barcode');
  await dig.showBarcode(OWNED.barcodes[0]);
  await dig.showBarcode(NEW.barcodes[0]);

  await dig.showBarcode(OWNED.barcodes[0]);

  expect(await dig.listItems()).toHaveLength(2);
});

it('reads a barcode in cover mode', async () => {
  const dig = await createTestDig('cover');

  await dig.showBarcode(WANTED.barcodes[0]);

  expect(dig.getPatterns()).toEqual(['short short']);
});

it('ignores an unknown barcode in cover mode', async () => {
  const dig = await createTestDig('cover');

  await dig.showBarcode(UNKNOWN_BARCODE);

  expect(dig.getState().card).toBeNull();
});

it.each([
  ['same', OWNED],
  ['different', OWNED_REISSUE],
])('reports the %s pressing', async (expectedVerdict, release) => {
  const dig = await createTestDig('barcode');

  await dig.showBarcode(release.barcodes[0]);

  const {candidate} = dig.getState().card;
  expect(getPressingVerdict(candidate, candidate)).toBe(expectedVerdict);
});

it('adds the pressing to the card on screen without a second buzz', async () => {
  const dig = await createTestDig('typed');
  await dig.controller.submitText('nick drake pink moon');
  dig.controller.setMode('barcode', dig.getState().card);

  await dig.showBarcode(OWNED_REISSUE.barcodes[0]);

  expect(dig.getState().card.candidate).toMatchObject({
    release: {releaseId: 2},
    isPressingConfirmed: true,
  });
  expect(dig.getPatterns()).toEqual(['long']);
});

it('accepts a typed UPC-A with spaces and dashes', async () => {
  const dig = await createTestDig('typed');

  await dig.controller.submitText('0 36000-29145 2');

  expect(await dig.listItems()).toMatchObject([
    {title: NEW.title, method: 'barcode'},
  ]);
});

it('recognizes an unknown barcode that the user has named', async () => {
  const dig = await createTestDig('barcode');
  await dig.showBarcode(UNKNOWN_BARCODE);
  await dig.controller.submitText('talking heads remain in light');
  const {card} = dig.getState();
  await dig.controller.rememberPrecedingMiss(card, card.precedingMiss);
  dig.controller.setMode('barcode');

  await dig.showBarcode(UNKNOWN_BARCODE);

  expect(dig.getState().card.candidate.release.title).toBe(NEW.title);
});

describe('while the card is held', () => {
  async function showWantedBehindHeldCard() {
    const dig = await createTestDig('barcode');
    await dig.showBarcode(NEW.barcodes[0]);
    const releaseCard = dig.controller.store.holdCard();
    await dig.showBarcode(WANTED.barcodes[0]);
    return {dig, releaseCard};
  }

  it('keeps the card and still buzzes for the next sleeve', async () => {
    const {dig} = await showWantedBehindHeldCard();

    expect(dig.getState().card.candidate.outcome).toBe('new');
    expect(dig.getPatterns()).toEqual(['short short']);
  });

  it('shows the next sleeve on release', async () => {
    const {dig, releaseCard} = await showWantedBehindHeldCard();

    releaseCard();

    expect(dig.getState().card.candidate.outcome).toBe('wanted');
  });
});

describe('Not this', () => {
  async function rejectOwnedBarcode() {
    const dig = await createTestDig('barcode');
    await dig.showBarcode(OWNED.barcodes[0]);
    await dig.controller.rejectResult(dig.getState().card);
    return dig;
  }

  it('removes the journal entry', async () => {
    const dig = await rejectOwnedBarcode();

    expect(await dig.listItems()).toEqual([]);
  });

  it('does not show the album again for the sleeve still in view', async () => {
    const dig = await rejectOwnedBarcode();

    await dig.showBarcode(OWNED.barcodes[0], 4);

    expect(dig.getState().card.kind).toBe('miss');
  });
});

it('saves nothing after the dig has ended', async () => {
  const dig = await createTestDig('barcode');
  await dig.showBarcode(NEW.barcodes[0]);
  await dig.controller.finish();

  await dig.showBarcode(OWNED.barcodes[0]);

  expect(await dig.listItems()).toHaveLength(1);
});
