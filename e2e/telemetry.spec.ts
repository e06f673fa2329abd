import {findBarcodedRelease, nameSleeve, startDig} from './support/dig';
import {expect, test, type Phone} from './support/phone';

async function finishDig(phone: Phone) {
  await startDig(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease('Kind Of Blue'));
  await phone.pressButton('End dig');
  await expect(phone.screen.getByText('That’s a dig')).toBeVisible();
}

async function turnOffUsageCounts(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.screen.getByRole('switch', {name: 'Usage counts'}).click();
  await phone.pressButton('Back');
}

function waitForPost({page}: Phone, path: string) {
  return page.waitForResponse(
    response =>
      response.url().endsWith(path) && response.request().method() === 'POST',
  );
}

/** Reports share the usage events' table and sender, so one that arrives shows that both have run. */
async function sendCrashReport(phone: Phone) {
  const response = waitForPost(phone, '/crash');
  await phone.page.evaluate(() => {
    void Promise.reject(new TypeError('Kind Of Blue'));
  });
  return response;
}

test('finishing a dig sends one anonymous usage event', async ({phone}) => {
  await phone.launchApp();
  const pendingResponse = waitForPost(phone, '/usage');

  await finishDig(phone);

  const response = await pendingResponse;
  expect(response.status()).toBe(204);
  expect(response.request().postDataJSON()).toEqual({
    event: 'digFinished',
    installId: expect.any(String),
    at: expect.any(Number),
  });
});

test(
  'with usage counts off, finishing a dig sends no usage event',
  {tag: '@acceptance-11'},
  async ({phone}) => {
    const requestUrls: string[] = [];
    phone.page.on('request', request => requestUrls.push(request.url()));
    await phone.launchApp();
    await turnOffUsageCounts(phone);

    await finishDig(phone);
    await sendCrashReport(phone);

    expect(requestUrls.filter(url => url.endsWith('/usage'))).toEqual([]);
  },
);

test('the server accepts a crash report, which holds no message', async ({
  phone,
}) => {
  await phone.launchApp();

  const response = await sendCrashReport(phone);

  expect(response.status()).toBe(204);
  expect(response.request().postData()).not.toContain('Kind Of Blue');
});
