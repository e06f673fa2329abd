import {createTestCatalog} from '../dev/testing/testCatalog';
import {
  findBarcodedRelease,
  getDigCard,
  showUnknownSleeve,
  startDig,
} from './support/dig';
import {expect, test, type Phone} from './support/phone';

const ACCEPTANCE_TAG = {tag: '@acceptance-06'};

function recordPhotoRequests(phone: Phone): Buffer[] {
  const bodies: Buffer[] = [];
  phone.page.on('request', request => {
    if (request.url().endsWith('/look-closer') && request.method() === 'POST') {
      bodies.push(request.postDataBuffer() ?? Buffer.alloc(0));
    }
  });
  return bodies;
}

/** Gives the phone a catalog without the sample albums, and no naming service. */
async function leaveOnlyLookCloser({page}: Phone): Promise<void> {
  const path = test.info().outputPath('catalog.sqlite');
  const {connection} = await createTestCatalog([{}]);
  await connection.execute('vacuum into ?', [path]);
  await page.route('**/catalog.sqlite', route => route.fulfill({path}));
  await page.route('**/identify', route => route.abort());
}

async function launchAsSubscriber(phone: Phone): Promise<void> {
  await phone.launchApp();
  await phone.page.evaluate(() =>
    window.preview.services.billing.grantPlan('yearly'),
  );
}

test(
  'a free user gets the Paywall and no photo is sent',
  ACCEPTANCE_TAG,
  async ({phone}) => {
    const photos = recordPhotoRequests(phone);
    await phone.launchApp();
    await startDig(phone);
    await showUnknownSleeve(phone);

    await phone.pressButton('Look closer');

    await expect(phone.screen.getByText('Riffle Premium')).toBeVisible();
    expect(photos).toEqual([]);
  },
);

test(
  'a subscriber sends one photo and sees the result',
  ACCEPTANCE_TAG,
  async ({phone}) => {
    const photos = recordPhotoRequests(phone);
    await leaveOnlyLookCloser(phone);
    await launchAsSubscriber(phone);
    await startDig(phone);
    await phone.showSample('cover', findBarcodedRelease('Kind Of Blue'));

    await phone.pressButton('Look closer');

    await expect(getDigCard(phone).getByText('Miles Davis')).toBeVisible();
    expect(photos).toHaveLength(1);
  },
);

test('a failure asks to retry and sends nothing further', async ({phone}) => {
  const photos = recordPhotoRequests(phone);
  await phone.page.route('**/look-closer', route => route.abort());
  await launchAsSubscriber(phone);
  await startDig(phone);
  await showUnknownSleeve(phone);

  await phone.pressButton('Look closer');
  await phone.screen.getByText(/Tap it to try again/).waitFor();
  await phone.waitForFrames(4);

  expect(photos).toHaveLength(1);
});
