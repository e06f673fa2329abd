import {openRecord, signInWithDiscogs} from './support/discogs';
import {expect, findSampleReleases, test} from './support/phone';

const [BLUE] = findSampleReleases('Kind Of Blue');
const [MOON] = findSampleReleases('Pink Moon');

test.beforeEach(({phone}) => phone.launchApp());

test(
  'a want reaches Discogs, and the collection changes only on a tap',
  {tag: '@acceptance-10'},
  async ({phone}) => {
    const user = await signInWithDiscogs(phone);
    await phone.pressButton('Back');
    const {id} = await phone.addRecord(MOON, 'owned');

    await phone.selectTab('Wantlist');
    await phone.pressButton('Search the catalogue');
    await phone.screen
      .getByRole('searchbox')
      .or(phone.screen.getByRole('textbox'))
      .fill('miles davis kind of blue');
    await phone.screen.getByText(BLUE.title, {exact: true}).last().click();

    await expect
      .poll(() => user.getLists())
      .toEqual({collection: [], wantlist: [expect.any(Number)]});
    await expect(phone.screen.getByText('In sync with Discogs')).toBeVisible();

    await openRecord(phone, id);
    await phone.pressButton('Add to Discogs collection');

    await expect(
      phone.screen.getByText('In your Discogs collection'),
    ).toBeVisible();
    expect((await user.getLists()).collection).toEqual([MOON.releaseId]);
  },
);

test('signing in imports both lists without duplicating the shelf', async ({
  phone,
}) => {
  await phone.addRecord(MOON, 'owned');
  const [wanted] = findSampleReleases('Dummy');

  await signInWithDiscogs(phone, {
    collection: [MOON.releaseId, BLUE.releaseId],
    wantlist: [wanted.releaseId],
  });

  await phone.pressButton('View shelf');
  await expect(phone.screen.getByText('2 records')).toBeVisible();
  await phone.selectTab('Wantlist');
  await expect(phone.getButton(/Dummy/).first()).toBeVisible();
});

test('a want removed on Discogs leaves the phone', async ({phone}) => {
  const user = await signInWithDiscogs(phone, {
    wantlist: [MOON.releaseId, BLUE.releaseId],
  });
  await user.setLists({wantlist: [BLUE.releaseId]});

  await phone.pressButton('Sync now');
  await phone.pressButton('Back');
  await phone.selectTab('Wantlist');

  await expect(phone.getButton(/Kind Of Blue/).first()).toBeVisible();
  await expect(phone.getButton(/Pink Moon/)).toHaveCount(0);
});

test('a want added offline is sent on reconnect', async ({phone}) => {
  const user = await signInWithDiscogs(phone);
  await phone.setOnline(false);
  await phone.addRecord(MOON, 'wanted');
  await expect(
    phone.screen.getByText(/^1 change goes to Discogs/),
  ).toBeVisible();

  await phone.setOnline(true);

  await expect
    .poll(async () => (await user.getLists()).wantlist)
    .toEqual([MOON.releaseId]);
});

test('a revoked connection asks to reconnect, then catches up', async ({
  phone,
}) => {
  const user = await signInWithDiscogs(phone);
  await user.setLists({isRevoked: true});
  await phone.addRecord(MOON, 'wanted');

  await phone.pressButton('Reconnect Discogs');
  await user.authorize(phone);

  await expect
    .poll(async () => (await user.getLists()).wantlist)
    .toEqual([MOON.releaseId]);
});
