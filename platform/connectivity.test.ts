import NetInfo from '@react-native-community/netinfo';
import {phoneConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  phoneConnectivity.subscribe(listener);
  const [handleState] = NetInfo.addEventListener.mock.lastCall;

  handleState({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expected);
});

it("turns off NetInfo's own requests", () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
