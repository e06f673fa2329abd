import type {AudioPlayer} from '../../services/audio';

export function createBrowserAudioPlayer(): AudioPlayer {
  return {
    play(url, onEvent) {
      // Attached to the page so that browser tests can inspect it.
      const audio = document.body.appendChild(new Audio(url));
      const listeners = new AbortController();
      const addListener = (type: string, listener: () => void) =>
        audio.addEventListener(type, listener, {signal: listeners.signal});
      // A load failure also fires `error`; an interrupted play() is expected.
      const resume = () => audio.play().catch(() => undefined);

      addListener('timeupdate', () => {
        if (!audio.paused) {
          onEvent({
            type: 'progress',
            positionSeconds: audio.currentTime,
            durationSeconds: audio.duration,
          });
        }
      });
      addListener('pause', () => onEvent({type: 'paused'}));
      addListener('ended', () => onEvent({type: 'ended'}));
      addListener('error', () => onEvent({type: 'failed'}));
      void resume();

      return {
        pause: () => audio.pause(),
        resume,
        stop() {
          listeners.abort();
          audio.pause();
          audio.remove();
        },
      };
    },
  };
}
