import {Platform, Vibration} from 'react-native';
import {triggerPattern} from 'react-native-haptic-feedback';
import type {HapticPulse, Haptics} from '../services/device';

/** `Vibration` ignores durations on iOS, so this uses Core Haptics. */
function playCoreHapticsPattern(pulses: readonly HapticPulse[]): void {
  triggerPattern(
    pulses.map(({startMs, durationMs}) => ({
      type: 'continuous',
      time: startMs,
      duration: durationMs,
      intensity: 1,
      sharpness: 0.5,
    })),
  );
}

/** Unlike `triggerPattern`, this ignores Android's touch feedback setting. */
function playVibrationPattern(pulses: readonly HapticPulse[]): void {
  const pattern: number[] = [];
  let previousEndMs = 0;
  for (const {startMs, durationMs} of pulses) {
    pattern.push(startMs - previousEndMs, durationMs);
    previousEndMs = startMs + durationMs;
  }
  Vibration.vibrate(pattern);
}

export const phoneHaptics: Haptics = {
  playPulses(pulses) {
    // Android's VibrationEffect throws on an empty pattern.
    if (pulses.length === 0) {
      return;
    }
    if (Platform.OS === 'ios') {
      playCoreHapticsPattern(pulses);
    } else {
      playVibrationPattern(pulses);
    }
  },
};
