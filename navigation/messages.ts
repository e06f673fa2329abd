import {defineScopedMessages} from '../i18n/messages';

export const messages = defineScopedMessages('navigation', {
  shelf: 'Shelf',
  dig: 'Dig',
  wantlist: 'Wantlist',
  journal: 'Journal',
  startFailedTitle: 'Riffle couldn’t start',
  startFailedBody:
    'Your records are untouched. Check that your phone has free storage and that Riffle is up to date, then close it and open it again.',
});
