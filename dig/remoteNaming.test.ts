import {
  createCoverFrame,
  createNamingReply,
  createTestCoverDig,
} from '../dev/testing/testCoverDig';
import {createTextFrame, OWNED, WANTED} from '../dev/testing/testDig';
import {grantTestPremium} from '../dev/testing/testPremium';
import {selectEntitlement, setVerification} from '../store/entitlement';

/** Misses sleeve 1. Requests to `path` wait for `sendReply`; others fail. */
async function missSleeve(path) {
  let resolveReply;
  const reply = new Promise(resolve => {
    resolveReply = resolve;
  });
  const dig = await createTestCoverDig(async request =>
    request.url.endsWith(path) ? reply : new Response('', {status: 503}),
  );
  await dig.showFrame(createCoverFrame(1));
  return {
    ...dig,
    sendReply: release => resolveReply(createNamingReply(release)),
  };
}

describe('a naming service reply', () => {
  async function deliverReply(dig) {
    dig.sendReply(WANTED);
    // The reply is handled entirely in microtasks.
    await new Promise(resolve => setTimeout(resolve));
  }

  it('buzzes for the sleeve that is still in view', async () => {
    const dig = await missSleeve('/identify');

    await deliverReply(dig);
    await dig.showFrame(createCoverFrame(1));

    expect(dig.getPatterns()).toEqual(['short short']);
    expect(await dig.listItems()).toMatchObject([{outcome: 'wanted'}]);
  });

  it('does not buzz during the flip to the next sleeve', async () => {
    const dig = await missSleeve('/identify');
    await dig.showFrame(createTextFrame([]), 1);

    await deliverReply(dig);
    await dig.showFrame(createCoverFrame(2), 1);

    expect(dig.getPatterns()).toEqual([]);
  });

  it('buzzes on flipping back when it arrived late', async () => {
    const dig = await missSleeve('/identify');
    await dig.showFrame(createCoverFrame(2), 1);
    await deliverReply(dig);

    await dig.showFrame(createCoverFrame(1), 1);

    expect(dig.getPatterns()).toEqual(['short short']);
  });

  it('stays on screen after one obscured frame', async () => {
    const dig = await missSleeve('/identify');
    await deliverReply(dig);
    await dig.showFrame(createCoverFrame(1));

    await dig.showFrame(createCoverFrame(2), 1);
    await dig.showFrame(createCoverFrame(1));

    expect(dig.getState().card.kind).toBe('result');
  });
});

describe('Look closer', () => {
  async function startLookCloser() {
    const dig = await missSleeve('/look-closer');
    const {store} = dig.runtime;
    await grantTestPremium(store);
    const entitlement = selectEntitlement(store.getState());
    store.dispatch(
      setVerification({
        purchaseId: entitlement.purchase.id,
        entitlement: {...entitlement, proof: 'proof'},
        nextVerificationAt: entitlement.expiresAt,
      }),
    );
    const {card} = dig.getState();
    const request = dig.controller.lookCloser(card, card.photo);
    const finishRequest = () => {
      dig.sendReply(WANTED);
      return request;
    };
    return {...dig, finishRequest};
  }

  it("buzzes and replaces the sleeve's entry", async () => {
    const dig = await startLookCloser();

    await dig.finishRequest();
    await dig.showFrame(createCoverFrame(1));

    expect(dig.getPatterns()).toEqual(['short short']);
    expect(await dig.listItems()).toMatchObject([
      {method: 'lookCloser', outcome: 'wanted'},
    ]);
  });

  it('buzzes for the next sleeve, and not for its own late result', async () => {
    const dig = await startLookCloser();

    await dig.showBarcode(OWNED.barcodes[0]);
    await dig.finishRequest();

    expect(dig.getPatterns()).toEqual(['long']);
    expect(dig.getState().card.method).toBe('lookCloser');
  });

  it('adds a wanted result to the checks once its card is closed', async () => {
    const dig = await startLookCloser();
    dig.controller.setMode('typed');

    await dig.finishRequest();

    expect(dig.getState()).toMatchObject({
      card: null,
      checks: [{kind: 'miss'}],
    });
  });

  it('saves nothing after the dig has ended', async () => {
    const dig = await startLookCloser();
    await dig.controller.finish();

    await dig.finishRequest();

    expect(await dig.listItems()).toMatchObject([{outcome: 'unknown'}]);
  });
});
