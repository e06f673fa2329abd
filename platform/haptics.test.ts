import {Platform, Vibration} from 'react-native';
import {triggerPattern} from 'react-native-haptic-feedback';
import {phoneHaptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({triggerPattern: jest.fn()}));

const TWO_SHORT_PULSES = [
  {startMs: 0, durationMs: 90},
  {startMs: 220, durationMs: 90},
];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate');
});

it('plays continuous Core Haptics events on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  phoneHaptics.playPulses(TWO_SHORT_PULSES);

  expect(triggerPattern.mock.calls[0][0]).toMatchObject([
    {type: 'continuous', time: 0, duration: 90},
    {type: 'continuous', time: 220, duration: 90},
  ]);
});

it('alternates delays and durations on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  phoneHaptics.playPulses(TWO_SHORT_PULSES);

  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 90, 130, 90]);
});

it('does not vibrate for an empty pattern', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  phoneHaptics.playPulses([]);

  expect(Vibration.vibrate).not.toHaveBeenCalled();
});
