import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioStatus,
} from 'expo-audio';
import type {AudioPlayer, PlaybackEvent} from '../services/audio';

const STATUS_INTERVAL_MS = 250;

function toPlaybackEvent(status: AudioStatus): PlaybackEvent | null {
  if (status.error !== null) {
    return {type: 'failed'};
  }
  if (status.didJustFinish) {
    return {type: 'ended'};
  }
  // Android reports `playing` while it buffers, and iOS does not.
  if (status.isBuffering || !status.isLoaded) {
    return null;
  }
  if (status.playing) {
    return {
      type: 'progress',
      positionSeconds: status.currentTime,
      durationSeconds: status.duration,
    };
  }
  // A loaded player is also not `playing` just before it starts.
  return status.currentTime > 0 ? {type: 'paused'} : null;
}

export const audioPlayer: AudioPlayer = {
  play(url, onEvent) {
    const player = createAudioPlayer(url, {updateInterval: STATUS_INTERVAL_MS});
    const subscription = player.addListener('playbackStatusUpdate', status => {
      const event = toPlaybackEvent(status);
      if (event !== null) {
        onEvent(event);
      }
    });
    let isStopped = false;

    setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'doNotMix'})
      .then(() => {
        if (!isStopped) {
          player.play();
        }
      })
      .catch(() => {
        if (!isStopped) {
          onEvent({type: 'failed'});
        }
      });

    return {
      pause: () => player.pause(),
      resume: () => player.play(),
      stop() {
        isStopped = true;
        subscription.remove();
        // pause() hands the audio session back to other apps. remove() only
        // unregisters the player; release() frees it.
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
