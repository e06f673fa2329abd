import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {createStubServer} from '../../dev/testing/stubServer';
import {createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {Tracklist} from './Tracklist';
import {getTracklistRows} from './tracklistRows';

function createEntry(position, fields) {
  return {
    position,
    title: `Track ${position}`,
    duration: null,
    isHeading: false,
    subTracks: [],
    ...fields,
  };
}

const MEDIA = {discogsStatus: 'found', tracklist: [createEntry('A1')]};

async function renderTracklist(
  getMedia,
  {isOnline = true, releaseId = 1} = {},
) {
  const {fetch} = createStubServer({'GET /records/1/media': getMedia});
  const runtime = await createTestRuntime({isOnline, services: {fetch}});
  await renderScreen(<Tracklist release={createDraft({releaseId})} />, runtime);
  return runtime;
}

describe('getTracklistRows', () => {
  const listKinds = tracklist =>
    getTracklistRows(tracklist).map(row => row.side ?? row.kind);

  it('starts a side where the position changes letter', () => {
    const tracklist = ['A1', 'A2', 'AA'].map(position => createEntry(position));

    expect(listKinds(tracklist)).toEqual([
      'A',
      'track',
      'track',
      'AA',
      'track',
    ]);
  });

  it.each(['1', 'CD1', null])('finds no side in position %j', position => {
    expect(listKinds([createEntry(position)])).toEqual(['track']);
  });

  it("uses the release's own headings in place of sides", () => {
    const tracklist = [createEntry(null, {isHeading: true}), createEntry('A1')];

    expect(listKinds(tracklist)).toEqual(['heading', 'track']);
  });

  it('lists sub-tracks after their index track', () => {
    const tracklist = [createEntry(null, {subTracks: [createEntry('B1a')]})];

    expect(listKinds(tracklist)).toEqual(['B', 'index', 'subTrack']);
  });
});

it("links the Discogs credit to the release's page", async () => {
  const {services} = await renderTracklist(() => MEDIA);
  const openUrl = jest.spyOn(services.links, 'openUrl');

  fireEvent.press(await screen.findByText('Data provided by Discogs.'));

  expect(openUrl).toHaveBeenCalledWith('https://www.discogs.com/release/1');
});

it.each([
  ['the server', undefined],
  ['Discogs', {discogsStatus: 'unavailable', tracklist: []}],
])('loads on retry after %s failed', async (_name, firstReply) => {
  await renderTracklist(jest.fn(() => MEDIA).mockReturnValueOnce(firstReply));

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Track A1')).toBeOnTheScreen();
});

it.each([
  [{isOnline: false}, 'Needs a connection'],
  [{releaseId: null}, /pick it from the catalogue/],
  [{}, /no tracklist/],
])('explains the missing tracks for %j', async (options, expectedText) => {
  await renderTracklist(() => ({...MEDIA, tracklist: []}), options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
