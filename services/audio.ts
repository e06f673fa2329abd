export type PlaybackEvent =
  | {type: 'progress'; positionSeconds: number; durationSeconds: number}
  /** Also sent when the system pauses, as for a call or unplugged headphones. */
  | {type: 'paused'}
  | {type: 'ended'}
  | {type: 'failed'};

export interface Playback {
  pause(): void;
  resume(): void;
  /** Releases the stream. No event follows. */
  stop(): void;
}

export interface AudioPlayer {
  /** Streams `url` without saving it, audibly even in silent mode. */
  play(url: string, onEvent: (event: PlaybackEvent) => void): Playback;
}
