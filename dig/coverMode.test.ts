import sharp from 'sharp';
import {
  createTestDig,
  createTextFrame,
  createTextLines,
  NEW,
  OWNED,
} from '../dev/testing/testDig';
import {renderSleeve} from '../tools/art/renderSleeve';
import {loadNodeCoverEmbedder} from '../tools/node/coverEmbedder';
import {loadImageFrame} from '../tools/node/imageFrame';

async function createSleeveFrame(release, printedLines = []) {
  const sleeve = await renderSleeve({...release, seed: release.releaseId});
  const photo = await sharp(sleeve)
    .resize(400, 400)
    .extend({top: 180, bottom: 180, left: 80, right: 80, background: '#3A2F26'})
    .toBuffer();
  return loadImageFrame(photo, async () => createTextLines(printedLines));
}

// The test catalog has no covers, like a release build that was supplied none.
async function createCoverDig(services = {}, isOnline = false) {
  const coverEmbedder = await loadNodeCoverEmbedder();
  return createTestDig('cover', {
    isOnline,
    services: {coverEmbedder, ...services},
  });
}

it('names a sleeve by its printed text when the cover index misses', async () => {
  const dig = await createCoverDig();

  await dig.showFrame(
    await createSleeveFrame(OWNED, ['NICK DRAKE', 'PINK MOON']),
    3,
  );

  expect(dig.getPatterns()).toEqual(['long']);
});

it('saves one unknown entry for a sleeve that stays unidentified', async () => {
  const dig = await createCoverDig();

  await dig.showFrame(await createSleeveFrame(OWNED), 4);

  expect(await dig.listItems()).toMatchObject([
    {outcome: 'unknown', method: 'cover'},
  ]);
});

it('shows nothing for a blank frame', async () => {
  const dig = await createCoverDig();

  await dig.showFrame(createTextFrame([]), 3);

  expect(dig.getState().card).toBeNull();
});

describe('after the user names a missed sleeve and confirms it', () => {
  async function teachSleeve() {
    const dig = await createCoverDig();
    const frame = await createSleeveFrame(NEW);
    await dig.showFrame(frame);
    await dig.controller.submitText('talking heads remain in light');
    const {card} = dig.getState();
    await dig.controller.rememberPrecedingMiss(card, card.precedingMiss);
    dig.controller.setMode('cover');
    await dig.showFrame(frame, 1);
    return {dig, frame};
  }

  it('recognizes its cover', async () => {
    const {dig} = await teachSleeve();

    expect(dig.getState().card).toMatchObject({
      method: 'cover',
      candidate: {release: {title: NEW.title}},
    });
  });

  it('has one journal entry for it', async () => {
    const {dig} = await teachSleeve();

    expect(await dig.listItems()).toMatchObject([{title: NEW.title}]);
  });

  it('forgets the cover after "Not this"', async () => {
    const {dig} = await teachSleeve();

    await dig.controller.rejectResult(dig.getState().card);

    expect(
      await dig.runtime.database.sqlReader.execute(
        'select id from personal_covers',
      ),
    ).toEqual([]);
  });
});

describe('the naming service', () => {
  it('is asked once for a sleeve, with only its embedding', async () => {
    const fetch = jest.fn(async () =>
      Response.json({status: 'unknown', candidates: []}),
    );
    const dig = await createCoverDig({fetch}, true);

    await dig.showFrame(await createSleeveFrame(OWNED), 5);

    expect(fetch).toHaveBeenCalledTimes(1);
    expect(Object.keys(await fetch.mock.calls[0][0].json())).toEqual([
      'modelVersion',
      'embedding',
    ]);
  });

  it('is not asked while offline', async () => {
    const fetch = jest.fn();
    const dig = await createCoverDig({fetch});

    await dig.showFrame(await createSleeveFrame(OWNED), 3);

    expect(fetch).not.toHaveBeenCalled();
  });

  it('leaves the sleeve unidentified when it fails', async () => {
    const dig = await createCoverDig(
      {fetch: async () => new Response('', {status: 503})},
      true,
    );

    await dig.showFrame(await createSleeveFrame(OWNED), 4);

    expect(dig.getState().card).toMatchObject({kind: 'miss', candidates: []});
  });
});
