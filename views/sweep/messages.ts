import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('sweep', {
  matchedCount: '{count, number} matched',
  unsureCount: '{count, number} unsure',
  aimHint: 'Fill the screen with one row of spines',
  moveHint: 'Move slowly along the shelf',
  finishingHint: 'Matching the last spines…',
  slowDown: 'Slow down',
  stop: 'Stop',
  leaveTitle: 'Leave this sweep?',
  leaveBody:
    '{count, plural, one {# spine has} other {# spines have}} been read so far.',
  review: 'Review {count, plural, one {# spine} other {# spines}}',
  discard: 'Discard the sweep',
  diskFullTitle: 'Your phone is full',
  diskFullBody:
    'There’s no room for more spine photos. {count, plural, =0 {} one {The spine you’ve swept is safe. } other {The # spines you’ve swept are safe. }}Free some space to carry on.',
  unexpectedTitle: 'The sweep stopped',
  unexpectedBody:
    'Riffle couldn’t read that part of the shelf. Nothing you’ve swept is lost.',
});
