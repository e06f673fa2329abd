import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {createStubServer} from '../../dev/testing/stubServer';
import {createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {ScreenContext} from '../../services/navigator';
import {setOnline} from '../../store/connectivity';
import {PreviewButton} from './PreviewButton';
import {PreviewCredit} from './PreviewCredit';

const FIRST = createDraft({releaseId: 1, title: 'First'});
const SECOND = createDraft({releaseId: 2, title: 'Second'});
const MEDIA_ROUTE = 'GET /records/1/media';
const PROGRESS = {type: 'progress', positionSeconds: 15, durationSeconds: 30};

function createMedia(name, fields) {
  return {
    discogsStatus: 'found',
    tracklist: [],
    previewStatus: 'found',
    preview: {
      previewUrl: `${name}.m4a`,
      trackTitle: 'Song',
      appleMusicUrl: `${name}.html`,
    },
    ...fields,
  };
}

function TestScreen() {
  const [isFocused, setIsFocused] = useState(true);
  return (
    <ScreenContext value={{isFocused}}>
      <PreviewButton release={FIRST} />
      <PreviewCredit release={FIRST} />
      <PreviewButton release={SECOND} />
      <Text onPress={() => setIsFocused(false)}>Leave</Text>
    </ScreenContext>
  );
}

async function renderButtons({
  isOnline = true,
  getMedia = () => createMedia('first'),
} = {}) {
  const server = createStubServer({
    [MEDIA_ROUTE]: getMedia,
    'GET /records/2/media': () => createMedia('second'),
  });
  const runtime = await createTestRuntime({
    isOnline,
    services: {fetch: server.fetch},
  });
  await renderScreen(<TestScreen />, runtime);
  return {
    ...runtime,
    server,
    playbacks: runtime.services.audioPlayer.playbacks,
  };
}

const pressPlay = (title = 'First') =>
  fireEvent.press(screen.getByLabelText(`Play a preview of ${title}`));

async function startPlaying() {
  const context = await renderButtons();
  pressPlay();
  await waitFor(() => expect(context.playbacks).toHaveLength(1));
  const [playback] = context.playbacks;
  act(() => playback.emit(PROGRESS));
  return {...context, playback};
}

it('requests nothing until it is pressed', async () => {
  const {server} = await renderButtons();

  expect(server.getBodies(MEDIA_ROUTE)).toEqual([]);
});

it('streams the preview URL', async () => {
  const {playback} = await startPlaying();

  expect(playback).toMatchObject({url: 'first.m4a', state: 'playing'});
});

it('fills half of the ring at half of the preview', async () => {
  await startPlaying();

  const [filledLength, ringLength] =
    screen.getByTestId('preview-progress').props.strokeDasharray;
  expect(filledLength / ringLength).toBeCloseTo(0.5);
});

it('credits iTunes and links to Apple Music', async () => {
  const {services} = await startPlaying();
  const openUrl = jest.spyOn(services.links, 'openUrl');

  fireEvent.press(
    await screen.findByLabelText('Listen to First on Apple Music'),
  );

  expect(screen.getByText('Provided courtesy of iTunes')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('first.html');
});

it('pauses', async () => {
  const {playback} = await startPlaying();

  fireEvent.press(screen.getByLabelText('Pause the preview of First'));

  expect(playback.state).toBe('paused');
});

it('resumes the same stream after a system pause', async () => {
  const {playback, playbacks} = await startPlaying();
  playback.pause();
  act(() => playback.emit({type: 'paused'}));

  pressPlay();

  expect(playbacks.map(({state}) => state)).toEqual(['playing']);
});

it('plays one preview at a time', async () => {
  const {playbacks} = await startPlaying();

  pressPlay('Second');

  await waitFor(() =>
    expect(playbacks.map(({state}) => state)).toEqual(['stopped', 'playing']),
  );
});

it.each([
  [
    'another screen covers it',
    () => fireEvent.press(screen.getByText('Leave')),
  ],
  ['its screen closes', () => screen.unmount()],
  [
    'the phone goes offline',
    ({store}) => act(() => store.dispatch(setOnline(false))),
  ],
  [
    'the preview ends',
    ({playback}) => act(() => playback.emit({type: 'ended'})),
  ],
])('stops when %s', async (_name, interrupt) => {
  const context = await startPlaying();

  interrupt(context);

  expect(context.playback.state).toBe('stopped');
});

it('does not start when the user left while it loaded', async () => {
  const {playbacks} = await renderButtons();

  pressPlay();
  fireEvent.press(screen.getByText('Leave'));
  await screen.findByText('Song');

  expect(playbacks).toEqual([]);
});

it('says so when there is no preview', async () => {
  await renderButtons({
    getMedia: () =>
      createMedia('first', {previewStatus: 'notFound', preview: null}),
  });

  pressPlay();

  expect(await screen.findByText('No preview')).toBeOnTheScreen();
  expect(screen.getByLabelText('No preview')).toBeDisabled();
});

it('asks again after iTunes was unavailable', async () => {
  const getMedia = jest
    .fn(() => createMedia('first'))
    .mockReturnValueOnce(
      createMedia('first', {previewStatus: 'unavailable', preview: null}),
    );
  const {playbacks} = await renderButtons({getMedia});
  pressPlay();
  await screen.findByText(/The preview didn’t load/);

  pressPlay();

  await waitFor(() => expect(playbacks).toHaveLength(1));
});

it('reports a stream that fails', async () => {
  const {playback} = await startPlaying();

  act(() => playback.emit({type: 'failed'}));

  expect(screen.getByText(/The preview didn’t load/)).toBeOnTheScreen();
});

it('is disabled with a message while offline', async () => {
  await renderButtons({isOnline: false});

  expect(screen.getAllByLabelText(/needs a connection/)[0]).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});
