import {
  findBarcodedRelease,
  nameSleeve,
  selectMode,
  showUnknownSleeve,
  startDig,
} from './support/dig';
import {SERVER_URL} from '../dev/addresses';
import {expect, test} from './support/phone';
import {READABLE_SPINES, sweepToReview} from './support/sweepShelf';

const RECOGNIZED_TEXT =
  /miles|coltrane|drake|moon|talking|portishead|zombie|blue/i;

/** A body passes if it is JSON whose strings are all too short to hold an image. */
function isSmallJson(body: string): boolean {
  const strings = JSON.stringify(JSON.parse(body)).match(/"[^"]*"/g) ?? [];
  return strings.every(text => text.length < 64);
}

test('a signed-out dig and sweep send no image and no recognized text', async ({
  phone,
}) => {
  const requests: {url: string; body: string}[] = [];
  phone.page.on('request', request => {
    if (request.url().startsWith(SERVER_URL)) {
      requests.push({url: request.url(), body: request.postData() ?? '{}'});
    }
  });
  await phone.launchApp();

  await sweepToReview(phone, READABLE_SPINES);
  await phone.pressButton(/^Add \d+ records/);
  await startDig(phone);
  await nameSleeve(phone, 'Cover', findBarcodedRelease('Kind Of Blue'));
  await showUnknownSleeve(phone);
  await phone.page.waitForResponse('**/identify');
  await selectMode(phone, 'Label');
  await nameSleeve(
    phone,
    'Label',
    findBarcodedRelease('Journey In Satchidananda'),
  );
  await phone.pressButton('End dig');
  await phone.getButton('Open in Journal').waitFor();

  expect(
    requests.filter(({url, body}) => RECOGNIZED_TEXT.test(url + body)),
  ).toEqual([]);
  expect(requests.filter(({body}) => !isSmallJson(body))).toEqual([]);
  // An embedding is about 11 kB of JSON; the smallest photo would be larger.
  expect(Math.max(...requests.map(({body}) => body.length))).toBeLessThan(
    16_000,
  );
});
