import {SERVER_URL} from '../../dev/addresses';
import {captureScreen} from '../support/captureScreen';
import {nameSleeve, startDig} from '../support/dig';
import {openDiscogs, openRecord, signInWithDiscogs} from '../support/discogs';
import {findSampleReleases, test} from '../support/phone';

const [BLUE, MOON, DUMMY, ZOMBIE] = [
  'Kind Of Blue',
  'Pink Moon',
  'Dummy',
  'Zombie',
].map(title => findSampleReleases(title)[0]);

test.beforeEach(({phone}) => phone.launchApp());

test('discogs connection', async ({phone}) => {
  await openDiscogs(phone);
  await captureScreen(phone.page, 'discogs-introduction');
  await phone.pressButton('Back');
  await phone.addRecord(MOON, 'owned');
  const lists = {
    collection: [BLUE.releaseId, MOON.releaseId],
    wantlist: [DUMMY.releaseId],
  };
  const user = await signInWithDiscogs(phone, lists);
  await captureScreen(phone.page, 'discogs-connected');

  await phone.setOnline(false);
  await phone.addRecord(ZOMBIE, 'wanted');
  await phone.pressButton('Back');
  await phone.selectTab('Wantlist');
  await captureScreen(phone.page, 'discogs-wantlist-offline');

  await user.setLists({...lists, isRevoked: true});
  await phone.setOnline(true);
  await phone.pressButton('Discogs needs reconnecting');
  await captureScreen(phone.page, 'discogs-revoked');
});

test('discogs import', async ({phone}) => {
  await signInWithDiscogs(phone);
  // The sample catalog is too small for an import that lasts.
  await phone.page.route(`${SERVER_URL}/discogs{,/imports}`, async route => {
    const response = await route.fetch();
    const {connection} = await response.json();
    const collectionImport = {
      id: 'import',
      isFinished: false,
      readCount: 900,
      totalCount: 2518,
    };
    await route.fulfill({
      response,
      json: {
        connection: {...connection, delay: 'rateLimited', collectionImport},
      },
    });
  });
  await phone.pressButton('Import again');
  await phone.screen.getByText('900 of 2,518').waitFor();
  await captureScreen(phone.page, 'discogs-importing');
});

test('preview and tracklist', async ({phone}) => {
  await signInWithDiscogs(phone);
  await openRecord(phone, (await phone.addRecord(MOON, 'owned')).id);
  await phone.pressButton('Play a preview of Pink Moon');
  await phone.getButton('Pause the preview of Pink Moon').waitFor();
  await captureScreen(phone.page, 'media-playing');
  await phone.screen
    .getByText('Data provided by Discogs.')
    .scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'media-tracklist');
});

test('preview on the Dig card', async ({phone}) => {
  await startDig(phone, 'Type');
  await nameSleeve(phone, 'Type', MOON);
  await phone.pressButton('Play a preview of Pink Moon');
  await phone.getButton('Pause the preview of Pink Moon').waitFor();
  await captureScreen(phone.page, 'media-dig-card');
});
