import {
  createTestDig,
  createTextFrame,
  createTextLines,
  NAMESAKE_LABEL,
  NEW,
  NEW_NAMESAKE,
  OWNED_LABEL,
} from '../dev/testing/testDig';
import {DigController} from './digController';

function createSlowFrame(texts) {
  let finishReading;
  const reading = new Promise(resolve => {
    finishReading = () => resolve(createTextLines(texts));
  });
  return {
    frame: {...createTextFrame([]), recognizeText: () => reading},
    finishReading,
  };
}

it('reads a label that is upside down', async () => {
  const dig = await createTestDig('label');
  const recognizeText = async ({rotation}) =>
    createTextLines(rotation === 180 ? OWNED_LABEL : []);

  await dig.showFrame({...createTextFrame([]), recognizeText}, 1);

  expect(dig.getPatterns()).toEqual(['long']);
});

it('names the album but not the pressing for a free user', async () => {
  const dig = await createTestDig('label');

  await dig.showFrame(createTextFrame(OWNED_LABEL));

  expect(dig.getState().card.candidate).toMatchObject({
    outcome: 'owned',
    isPressingConfirmed: false,
    pressings: [],
  });
});

it('shows nothing for a single missed frame', async () => {
  const dig = await createTestDig('label');

  await dig.showFrame(createTextFrame(['Zxqv Wrbnk Hjklmp']), 1);

  expect(dig.getState().card).toBeNull();
});

it('sends nothing for a missed label while online', async () => {
  const fetch = jest.fn();
  const dig = await createTestDig('label', {isOnline: true, services: {fetch}});

  await dig.showFrame(createTextFrame(NAMESAKE_LABEL), 3);

  expect(fetch).not.toHaveBeenCalled();
});

it('drops a frame while another is in work', async () => {
  const dig = await createTestDig('label');
  const slow = createSlowFrame([]);
  const pendingWork = dig.showFrame(slow.frame, 1);

  await dig.showFrame(createTextFrame(OWNED_LABEL), 1);
  slow.finishReading();
  await pendingWork;

  expect(dig.getState().card).toBeNull();
});

it('drops a late result once the next sleeve has been named', async () => {
  const dig = await createTestDig('label');
  const slow = createSlowFrame(OWNED_LABEL);
  const pendingWork = dig.showFrame(slow.frame, 1);

  await dig.showBarcode(NEW.barcodes[0]);
  slow.finishReading();
  await pendingWork;

  expect(await dig.listItems()).toMatchObject([{title: NEW.title}]);
});

describe('an unsure sleeve with a wanted candidate', () => {
  async function showNamesake() {
    const dig = await createTestDig('label');
    await dig.showFrame(createTextFrame(NAMESAKE_LABEL), 3);
    return dig;
  }

  async function pickNewNamesake(dig) {
    const {card} = dig.getState();
    const candidate = card.candidates.find(
      ({release}) => release.masterId === NEW_NAMESAKE.masterId,
    );
    await dig.controller.pickCandidate(card, candidate);
  }

  it('asks without a buzz', async () => {
    const dig = await showNamesake();

    expect(dig.getState().card.candidates.slice(0, 2)).toMatchObject([
      {outcome: 'wanted'},
      {outcome: 'new'},
    ]);
    expect(dig.getPatterns()).toEqual([]);
  });

  it('stays in the checks after the next sleeve', async () => {
    const dig = await showNamesake();

    await dig.showFrame(createTextFrame(OWNED_LABEL));

    expect(dig.getState().checks).toHaveLength(1);
  });

  it('stays in the checks after the app restarts', async () => {
    const dig = await showNamesake();
    const resumed = new DigController(dig.runtime, dig.digId);

    await resumed.restoreChecks();

    expect(resumed.store.getState().checks).toMatchObject([
      {itemId: dig.getState().card.itemId},
    ]);
  });

  it('leaves the checks when the user answers "None of these"', async () => {
    const dig = await showNamesake();

    await dig.controller.dismissCandidates(dig.getState().card);
    await dig.showFrame(createTextFrame(NAMESAKE_LABEL));

    expect(dig.getState().checks).toEqual([]);
  });

  it('has one journal entry after the user picks a candidate', async () => {
    const dig = await showNamesake();

    await pickNewNamesake(dig);

    expect(await dig.listItems()).toMatchObject([
      {masterId: NEW_NAMESAKE.masterId, outcome: 'new'},
    ]);
  });

  it('is recognized next time after the user picks a candidate', async () => {
    const dig = await showNamesake();
    await pickNewNamesake(dig);
    dig.controller.setMode('label');

    await dig.showFrame(createTextFrame(NAMESAKE_LABEL), 1);

    expect(dig.getState().card.candidate.release.masterId).toBe(
      NEW_NAMESAKE.masterId,
    );
  });

  it('is unsure again after "Not this"', async () => {
    const dig = await showNamesake();
    await pickNewNamesake(dig);
    await dig.controller.rejectResult(dig.getState().card);
    const resumed = new DigController(dig.runtime, dig.digId);
    resumed.setMode('label');

    await resumed.scanner.handleFrame(createTextFrame(NAMESAKE_LABEL));

    expect(resumed.store.getState().card.kind).toBe('miss');
  });
});
