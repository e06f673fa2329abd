import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('camera', {
  deniedTitle: 'Riffle needs the camera',
  deniedBody:
    'It reads sleeves and spines on your phone, with no signal. Allow the camera in Settings to carry on.',
  openSettings: 'Open Settings',
  failedTitle: 'The camera stopped',
  failedBody: 'Another app may be using it. Nothing you’ve scanned is lost.',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
});
