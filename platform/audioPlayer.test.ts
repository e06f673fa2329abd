import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {audioPlayer} from './audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const PREVIEW_URL = 'https://audio.test/preview.m4a';
const PLAYING_STATUS = {
  error: null,
  didJustFinish: false,
  isBuffering: false,
  isLoaded: true,
  playing: true,
  currentTime: 3,
  duration: 30,
};

function startPlayback() {
  const subscription = {remove: jest.fn()};
  const player = {
    addListener: jest.fn(() => subscription),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const onEvent = jest.fn();
  const playback = audioPlayer.play(PREVIEW_URL, onEvent);
  const emitStatus = changes =>
    player.addListener.mock.calls[0][1]({...PLAYING_STATUS, ...changes});
  return {player, subscription, playback, onEvent, emitStatus};
}

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

beforeEach(() => {
  jest.resetAllMocks();
  setAudioModeAsync.mockResolvedValue(undefined);
});

it('streams the URL without downloading it first', async () => {
  const {player} = startPlayback();
  await flushPromises();

  expect(createAudioPlayer).toHaveBeenCalledWith(PREVIEW_URL, {
    updateInterval: 250,
  });
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('enables playback in silent mode before playing', () => {
  const {player} = startPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({playsInSilentMode: true}),
  );
  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  [{}, {type: 'progress', positionSeconds: 3, durationSeconds: 30}],
  [{playing: false}, {type: 'paused'}],
  [{playing: false, didJustFinish: true}, {type: 'ended'}],
  [{isLoaded: false, error: 'Source error'}, {type: 'failed'}],
])('maps status %j to event %j', (changes, expectedEvent) => {
  const {onEvent, emitStatus} = startPlayback();

  emitStatus(changes);

  expect(onEvent.mock.calls).toEqual([[expectedEvent]]);
});

it.each([
  {isBuffering: true},
  {isLoaded: false, playing: false},
  {playing: false, currentTime: 0},
])('emits no event for the loading status %j', changes => {
  const {onEvent, emitStatus} = startPlayback();

  emitStatus(changes);

  expect(onEvent).not.toHaveBeenCalled();
});

it('reports a failure when the audio mode is rejected', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('session busy'));
  const {onEvent} = startPlayback();
  await flushPromises();

  expect(onEvent).toHaveBeenCalledWith({type: 'failed'});
});

it('releases the player and its listener on stop', () => {
  const {player, subscription, playback} = startPlayback();

  playback.stop();

  expect(subscription.remove).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

it('does not play when stopped before the audio mode is set', async () => {
  const {player, playback} = startPlayback();

  playback.stop();
  await flushPromises();

  expect(player.play).not.toHaveBeenCalled();
});
