import {EventEmitter} from 'eventemitter3';
import type {
  Connectivity,
  HapticPulse,
  Haptics,
  KeepAwake,
  SecureStore,
} from '../../services/device';

const MIN_LONG_PULSE_MS = 300;

export class FakeHaptics extends EventEmitter<'played'> implements Haptics {
  /** One entry a pattern, such as `long` or `short short`. */
  patterns: string[] = [];

  playPulses(pulses: readonly HapticPulse[]): void {
    const pattern = pulses
      .map(pulse => (pulse.durationMs >= MIN_LONG_PULSE_MS ? 'long' : 'short'))
      .join(' ');
    this.patterns = [...this.patterns, pattern];
    this.emit('played');
  }
}

export class FakeKeepAwake implements KeepAwake {
  holderCount = 0;

  acquire(): () => void {
    this.holderCount++;
    return () => {
      this.holderCount--;
    };
  }
}

export class FakeConnectivity implements Connectivity {
  private readonly events = new EventEmitter<{change: [boolean]}>();

  constructor(public isOnline: boolean) {}

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.events.emit('change', isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    this.events.on('change', listener);
    return () => {
      this.events.off('change', listener);
    };
  }

  /** Returns `baseFetch`, made to fail like a phone's while offline. */
  wrapFetch(baseFetch: typeof fetch): typeof fetch {
    return (input, options) =>
      this.isOnline
        ? baseFetch(input, options)
        : Promise.reject(new TypeError('Network request failed'));
  }
}

export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
