import type {Outcome} from '../identification/types';
import type {HapticPulse, Haptics} from '../services/device';

const OUTCOME_PULSES: Record<Outcome, HapticPulse[]> = {
  owned: [{startMs: 0, durationMs: 600}],
  wanted: [
    {startMs: 0, durationMs: 90},
    {startMs: 220, durationMs: 90},
  ],
  new: [],
};

export function playOutcomeHaptics(haptics: Haptics, outcome: Outcome): void {
  const pulses = OUTCOME_PULSES[outcome];
  if (pulses.length > 0) {
    haptics.playPulses(pulses);
  }
}
