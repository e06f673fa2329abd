import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('spinePhoto', {
  photo: 'Photo of the spine',
  hint: 'Pinch or double-tap to zoom',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  missingTitle: 'This photo isn’t here',
  missingBody:
    'Spine photos stay on the phone that took them and aren’t in backups.',
});
