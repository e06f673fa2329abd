import {
  createEmail,
  enterCode,
  getWrongCode,
  openAccount,
  requestCode,
  signInByEmail,
  signOut,
  waitUntilSynced,
} from './support/account';
import {expect, findSampleReleases, test, type Phone} from './support/phone';
import {getSearchBox} from './support/shelf';

const PINK_MOON_TILE = 'Pink Moon, Nick Drake';

function addPinkMoon(phone: Phone) {
  return phone.addRecord(findSampleReleases('Pink Moon')[0], 'owned');
}

/** Ends on the Shelf. */
async function launchSignedIn(phone: Phone, email: string) {
  await phone.launchApp();
  await openAccount(phone);
  await signInByEmail(phone, email);
  await waitUntilSynced(phone);
  await phone.pressButton('Back');
}

function waitForPush({page}: Phone) {
  return page.waitForResponse(
    response =>
      response.url().endsWith('/sync/push') &&
      response.request().method() === 'POST',
  );
}

test(
  'a record added on phone A appears on phone B without its spine photo',
  {tag: '@acceptance-09'},
  async ({phone, otherPhone}) => {
    const email = createEmail();
    await launchSignedIn(phone, email);
    const push = waitForPush(phone);
    await phone.page.evaluate(async release => {
      const {addRecord, runtime, services} = window.preview;
      const photo = await fetch(`/sample/covers/${release.releaseId}.jpg`);
      await services.fileStore.writeFile(
        'spines/pink-moon.jpg',
        new Uint8Array(await photo.arrayBuffer()),
      );
      await addRecord(release, 'owned');
      await runtime.database.sqlReader.execute(
        "update records set spine_photo_path = 'spines/pink-moon.jpg'",
      );
    }, findSampleReleases('Pink Moon')[0]);
    await phone.pressButton(PINK_MOON_TILE);
    await expect(phone.getButton('Enlarge the spine photo')).toBeVisible();
    const pushedBody = (await push).request().postData();

    await launchSignedIn(otherPhone, email);
    await otherPhone.pressButton(PINK_MOON_TILE);

    await expect(otherPhone.getButton('More actions')).toBeVisible();
    await expect(otherPhone.getButton('Enlarge the spine photo')).toHaveCount(
      0,
    );
    expect(pushedBody).not.toContain('spine');
  },
);

test(
  'a deleted record is not found, here or on the other phone',
  {tag: '@acceptance-12'},
  async ({phone, otherPhone}) => {
    const email = createEmail();
    await launchSignedIn(phone, email);
    await phone.addRecord(findSampleReleases('Dummy')[0], 'owned');
    await addPinkMoon(phone);
    await launchSignedIn(otherPhone, email);
    await expect(otherPhone.getButton(PINK_MOON_TILE)).toBeVisible();
    await otherPhone.setOnline(false);

    await phone.pressButton(PINK_MOON_TILE);
    await phone.pressButton('More actions');
    await phone.pressSheetButton('Delete');
    await getSearchBox(phone).fill('pink moon');
    await expect(phone.screen.getByText('Nothing found')).toBeVisible();
    await openAccount(phone);
    await waitUntilSynced(phone);
    await otherPhone.setOnline(true);
    await getSearchBox(otherPhone).fill('pink moon');

    await expect(otherPhone.screen.getByText('Nothing found')).toBeVisible();
  },
);

test.describe('on the Account screen', () => {
  test.beforeEach(async ({phone}) => {
    await phone.launchApp();
    await openAccount(phone);
  });

  for (const provider of ['Apple', 'Google']) {
    test(`signing in with ${provider} lasts through a relaunch`, async ({
      phone,
    }) => {
      await phone.pressButton(`Continue with ${provider}`);
      await waitUntilSynced(phone);

      await phone.launchApp();
      await openAccount(phone);

      await waitUntilSynced(phone);
      await expect(
        phone.screen.getByText(`Signed in with ${provider}`),
      ).toBeVisible();
    });
  }

  test('a refused code can be typed again', async ({phone}) => {
    const code = await requestCode(phone, createEmail());
    await enterCode(phone, getWrongCode(code));
    await expect(phone.screen.getByText(/That code isn’t right/)).toBeVisible();

    await enterCode(phone, code);

    await expect(phone.screen.getByText('Signed in with email')).toBeVisible();
  });

  test("another account asks before it takes this phone's records", async ({
    phone,
  }) => {
    await addPinkMoon(phone);
    await signInByEmail(phone, createEmail());
    await waitUntilSynced(phone);
    await signOut(phone);
    await signInByEmail(phone, createEmail());
    const push = waitForPush(phone);

    await phone.pressButton('Add them to this account');

    expect((await push).request().postData()).toContain('Pink Moon');
  });

  test("deleting the account keeps the phone's records", async ({phone}) => {
    await addPinkMoon(phone);
    await signInByEmail(phone, createEmail());

    await phone.pressButton('Delete account');
    await phone.pressSheetButton('Delete account');
    await phone.getButton('Continue with email').waitFor();
    await phone.pressButton('Back');

    await expect(phone.getButton(PINK_MOON_TILE)).toBeVisible();
  });
});
