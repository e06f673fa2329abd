import {Linking} from 'react-native';
import {phoneLinks} from './links';

it('opens a URL through the system', async () => {
  await phoneLinks.openUrl('https://tidal.com/search?q=Can');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://tidal.com/search?q=Can',
  );
});

it("opens the app's page in the system settings", async () => {
  await phoneLinks.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
