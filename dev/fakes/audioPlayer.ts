import type {AudioPlayer, Playback, PlaybackEvent} from '../../services/audio';

class FakePlayback implements Playback {
  state: 'playing' | 'paused' | 'stopped' = 'playing';

  constructor(
    readonly url: string,
    readonly emit: (event: PlaybackEvent) => void,
  ) {}

  pause() {
    this.state = 'paused';
  }

  resume() {
    this.state = 'playing';
  }

  stop() {
    this.state = 'stopped';
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  play(url: string, onEvent: (event: PlaybackEvent) => void): Playback {
    const playback = new FakePlayback(url, onEvent);
    this.playbacks.push(playback);
    return playback;
  }
}
