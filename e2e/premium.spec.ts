import {expect, test, type Phone} from './support/phone';

async function openSampleJournal(phone: Phone, options = {isOnline: true}) {
  await phone.launchApp(options);
  await phone.loadSampleData();
  await phone.selectTab('Journal');
}

async function buyFromJournal(phone: Phone) {
  await phone.pressButton(/Unlock with Premium/);
  await phone.pressButton('Start free trial');
  await phone.pressButton('Done');
}

function getProof(phone: Phone) {
  return phone.page.evaluate(
    () => window.preview.runtime.store.getState().entitlement.proof,
  );
}

const getOpenDigs = (phone: Phone) => phone.getButton(/flipped/);
const getLockedDigs = (phone: Phone) => phone.getButton(/, locked$/);

test(
  'Premium opens all three digs of a free journal',
  {tag: '@acceptance-07'},
  async ({phone}) => {
    await openSampleJournal(phone);
    await expect(getOpenDigs(phone)).toHaveText([/Saturday fair/]);
    await expect(getLockedDigs(phone)).toHaveCount(2);

    await buyFromJournal(phone);

    await expect(getOpenDigs(phone)).toHaveText([
      /Saturday fair/,
      /Basement crates/,
      /Harbour market/,
    ]);
    await expect(getLockedDigs(phone)).toHaveCount(0);
  },
);

test('buying from a locked dig opens that dig', async ({phone}) => {
  await openSampleJournal(phone);

  await phone.pressButton(/^Harbour market/);
  await phone.pressButton('Start free trial');

  await expect(
    phone.screen.getByRole('heading', {name: 'Harbour market'}),
  ).toBeVisible();
  await expect(phone.screen.getByText('Every sleeve')).toBeVisible();
});

test('a purchase made offline is verified on reconnection', async ({phone}) => {
  await openSampleJournal(phone, {isOnline: false});
  await buyFromJournal(phone);
  expect(await getProof(phone)).toBeNull();

  await phone.setOnline(true);

  await expect.poll(() => getProof(phone)).not.toBeNull();
});

test('Premium survives an offline relaunch', async ({phone}) => {
  await openSampleJournal(phone);
  await buyFromJournal(phone);

  await phone.launchApp({isOnline: false});
  await phone.selectTab('Journal');

  await expect(getOpenDigs(phone)).toHaveCount(3);
});

test('a lapse locks the older dig that is on screen', async ({phone}) => {
  await openSampleJournal(phone);
  await buyFromJournal(phone);
  await phone.pressButton(/Basement crates/);

  await phone.page.evaluate(() =>
    window.preview.services.billing.expireSubscription(),
  );

  await expect(phone.getButton('Unlock with Premium')).toBeVisible();
  await expect(phone.screen.getByText('Every sleeve')).toBeHidden();
});

test('the journal loads pages until the screen is full', async ({phone}) => {
  await phone.page.setViewportSize({width: 390, height: 2400});
  await phone.launchApp({isOnline: false});
  await Promise.all(Array.from({length: 7}, () => phone.loadSampleData()));

  await phone.selectTab('Journal');

  await expect(getLockedDigs(phone)).toHaveCount(20);
});
