import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native-ui-lib';

// Unlike the browser preview, React Native has no `StyleSheet.absoluteFillObject`.
it('positions the absF modifier, which draws the scrim of a sheet', () => {
  render(<View absF testID="scrim" />);

  expect(screen.getByTestId('scrim')).toHaveStyle({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
});
